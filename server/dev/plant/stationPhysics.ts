const SECONDS_PER_HOUR = 3600;
const SECONDS_PER_DAY = 86_400;
const NOMINAL_SETPOINT = 35;
const STATIC_PRESSURE = 1.2;
const HYPOCHLORITE_GRAMS_PER_LITRE = 125;

/** The station with P-101 running. Levels are in %, pressure in bar, flow in m³/h and temperatures in °C. */
export const INITIAL_STATE = {
  p101RunCommand: true,
  p102RunCommand: false,
  valveOpenCommand: true,
  pressureSetpoint: NOMINAL_SETPOINT,
  p101Running: true,
  p102Running: false,
  valveOpen: true,
  outletPressure: 4.8,
  outletFlow: 412,
  wetWellLevel: 64,
  reservoirLevel: 81,
  p101BearingTemperature: 62,
  p102BearingTemperature: 24,
  chlorineResidual: 0.82,
  turbidity: 0.21,
  hypochloriteLevel: 58,
  p101Vibration: 2.8,
  p102Vibration: 0.1,
  dosingRunCommand: true,
  doseSetpoint: 1.05,
  dosingFlow: 3.46,
  fanRunCommand: true,
  hallTemperature: 22,
};

export type StationState = Readonly<typeof INITIAL_STATE>;
export type Signal = keyof StationState;

export function isSignal(name: string): name is Signal {
  return Object.hasOwn(INITIAL_STATE, name);
}

/** The state `elapsedSeconds` later, at `timeMs`. Stable for any step, so that it can also generate history. */
export function advanceStation(state: StationState, timeMs: number, elapsedSeconds: number): StationState {
  const computeWave = (periodSeconds: number): number =>
    Math.sin((2 * Math.PI * timeMs) / 1000 / periodSeconds);
  const applyLag = (value: number, target: number, timeConstantSeconds: number): number =>
    target + (value - target) * Math.exp(-elapsedSeconds / timeConstantSeconds);

  const demand =
    0.6 * computeWave(SECONDS_PER_DAY) +
    0.22 * computeWave(23_300) +
    0.1 * computeWave(8900) +
    0.08 * computeWave(1130);
  const ripple = 0.6 * computeWave(7.3) + 0.4 * computeWave(23);
  const speed = 0.8 + (0.2 * state.pressureSetpoint) / NOMINAL_SETPOINT;
  // A second pump in parallel adds less than the first.
  const pumpEffect = Math.sqrt(Number(state.p101Running) + Number(state.p102Running));
  const pumpPressure = 3.6 * speed ** 2 * pumpEffect * (state.valveOpen ? 1 : 1.5);
  const pressure = STATIC_PRESSURE + pumpPressure * (1 - 0.14 * demand + 0.04 * ripple);
  const flow = state.valveOpen ? 412 * speed * pumpEffect * (1 + 0.1 * demand + 0.02 * ripple) : 0;
  const getBearingTarget = (isRunning: boolean): number =>
    (isRunning ? 24 + 38 * speed ** 2 * (state.valveOpen ? 1 : 2) : 24) + 2 * demand;
  const getVibrationTarget = (isRunning: boolean): number =>
    isRunning ? 2.8 * speed ** 2 * (state.valveOpen ? 1 : 2) + 0.2 * ripple : 0.1;
  const dose = state.dosingRunCommand ? state.doseSetpoint : 0;
  const hypochloriteUse = (state.outletFlow / 800) * (elapsedSeconds / SECONDS_PER_HOUR);

  return {
    ...state,
    p101Running: state.p101RunCommand,
    p102Running: state.p102RunCommand,
    valveOpen: state.valveOpenCommand,
    outletPressure: applyLag(state.outletPressure, pressure, 2),
    outletFlow: applyLag(state.outletFlow, flow, 3),
    wetWellLevel: applyLag(state.wetWellLevel, 88 - state.outletFlow / 17 + 6 * demand, 240),
    reservoirLevel: applyLag(
      state.reservoirLevel,
      15 + 82 * Math.tanh(state.outletFlow / 370) - 5 * demand,
      420,
    ),
    p101BearingTemperature: applyLag(state.p101BearingTemperature, getBearingTarget(state.p101Running), 90),
    p102BearingTemperature: applyLag(state.p102BearingTemperature, getBearingTarget(state.p102Running), 90),
    chlorineResidual: applyLag(
      state.chlorineResidual,
      Math.max(0, dose - state.outletFlow / 1800 + 0.05 * ripple),
      8,
    ),
    turbidity: applyLag(state.turbidity, 0.1 + state.outletFlow / 3700 + 0.05 * demand + 0.02 * ripple, 8),
    p101Vibration: applyLag(state.p101Vibration, getVibrationTarget(state.p101Running), 2),
    p102Vibration: applyLag(state.p102Vibration, getVibrationTarget(state.p102Running), 2),
    dosingFlow: applyLag(state.dosingFlow, (dose * state.outletFlow) / HYPOCHLORITE_GRAMS_PER_LITRE, 2),
    hallTemperature: applyLag(
      state.hallTemperature,
      18 + (state.fanRunCommand ? 4 : 19) * pumpEffect + 3 * demand,
      180,
    ),
    // A delivery refills the tank a little after its low alarm.
    hypochloriteLevel: state.hypochloriteLevel < 17 ? 95 : state.hypochloriteLevel - hypochloriteUse,
  };
}
