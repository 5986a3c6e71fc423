import Constants from 'expo-constants';
import { Platform } from 'react-native';
import { RouteSketch } from './RouteSketch';
import { TiledMap } from './TiledMap';

// Google Maps crashes the app when it has no key.
const hasTiles = Platform.OS === 'ios' || Constants.expoConfig?.extra?.hasAndroidMapsKey === true;

export const RouteMap = hasTiles ? TiledMap : RouteSketch;
