/** The tools that play a continuous tone. Each name is also a Pro feature. */
export type ToneTool = "toneGenerator" | "drone";
