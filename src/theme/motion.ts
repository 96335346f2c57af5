export const springs = {
  press: { stiffness: 680, damping: 52, mass: 1 },
  sheet: { stiffness: 300, damping: 25, mass: 1 },
};

export const durations = { enter: 250, leave: 200, reduced: 180, hold: 450 };
