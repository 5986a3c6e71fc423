// A browser has no background launches: the simulated phone delivers its own events.
export {};
