import './global.css';
import './src/configureZod';
import App from 'app-root';
import { registerRootComponent } from 'expo';

registerRootComponent(App);
