// Loaded as one: whatever two lazy modules share, such as the map, joins the web app's first load.
export { ZoneEditorScreen } from './parent/ZoneEditorScreen';
export { MapScreen } from './tabs/MapScreen';
