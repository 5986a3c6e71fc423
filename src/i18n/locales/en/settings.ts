export const settings = {
  mapStyle: 'Map style',
  mapStyles: { standard: 'Standard', muted: 'Muted', satellite: 'Satellite', hybrid: 'Hybrid' },
  units: 'Units',
  unitNames: { km: 'Kilometres', mi: 'Miles' },
  theme: 'Theme',
  themes: { system: 'System', light: 'Light', dark: 'Dark' },
  language: 'Language',
  car: { title: 'Your car', help: 'The art or photo that other drivers see' },
  subscription: 'Subscription',
  about: 'About',
  scoreGuide: 'How the score works',
  licences: {
    title: 'Licences',
    intro: 'This app is built with these open-source packages. Choose one to read its licence.',
  },
  privacy: {
    title: 'Privacy',
    headline: 'Your routes stay on your phone',
    sections: [
      {
        title: 'On this phone only',
        body: 'Routes, positions, speed and driving events are never uploaded, and are kept out of cloud backups. Satellite positioning runs only during a drive. To draw a map, the phone’s map provider is asked for the area on screen.',
      },
      {
        title: 'On our server',
        body: 'Your handle, car art or photo, settings, tier, friends, blocks and reports, and for each drive its distance, duration, score and end time with your offset from UTC. There is no email or password.',
      },
      {
        title: 'What other drivers see',
        body: 'Your league sees your handle, car and weekly distance. Friends also see your weekly score and your streak. Nobody sees a route, a place, a duration or a speed.',
      },
      {
        title: 'Your status',
        body: 'Status sharing is off until you agree to it. When it is on, friends see when your drives start and end, and with your distance could estimate your average pace. Turning it off clears the stored status.',
      },
      {
        title: 'Car photos',
        body: 'Plates are blurred, and the photo’s place and camera details are removed, before it leaves the phone. You check the result first. If you are reported, moderators see your handle and photo.',
      },
      {
        title: 'Deleting',
        body: 'Deleting a drive removes its route from the phone and its totals from the server. Deleting your account clears the phone at once, and the server as soon as the phone can reach it.',
      },
    ],
  },
};
