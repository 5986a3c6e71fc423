export const home = {
  start: 'Start trip',
  stop: 'Stop trip',
  thisWeek: 'This week',
  drives: (count: number) => (count === 0 ? 'No drives yet' : `${count} ${count === 1 ? 'drive' : 'drives'}`),
  mode: (name: string) => `${name} mode`,
  standingBy: {
    auto: 'Just drive. Recording starts by itself.',
    manual: 'Tap Start before you set off.',
    carconnect: 'Trips follow your car, once it is set up.',
  },
  live: {
    recording: 'Recording',
    noSignal: 'Waiting for GPS',
    elapsed: 'Time',
    help: 'Put the phone away. Recording carries on with the screen off.',
  },
  storageFailing: {
    title: 'Your drive cannot be saved',
    help: 'The phone’s storage may be full. Free some space, and saving carries on by itself.',
  },
};
