export { RouteSketch as RouteMap } from './RouteSketch';
