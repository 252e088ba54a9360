import './src/device/polyfills';
import { startApp } from './src/startApp';

const apiUrl = process.env.EXPO_PUBLIC_API_URL;
if (!apiUrl) throw new Error("Set EXPO_PUBLIC_API_URL to the server's address when building for phones.");

startApp(apiUrl);
