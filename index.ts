import 'expo-router/entry';
import './src/services/sensing/backgroundEntry';
