export { assessDrive, type Assessment } from './assessDrive';
export { breakDownScore, costEvents, costliestKind, type CostedEvent, type ScoreFacts } from './formula';
export { SCORE_RULES } from './rules';
