import './global.css';
import App from 'app-root';
import { registerRootComponent } from 'expo';

registerRootComponent(App);
