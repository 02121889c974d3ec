/** How long a finger rests on a tile before it lifts, on the canvas and in the list. */
export const LIFT_DELAY_MS = 300;
