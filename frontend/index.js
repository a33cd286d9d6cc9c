// The system starts the background check without drawing anything, so it is defined before routes.
import './services/backgroundCheck';
import 'expo-router/entry';
