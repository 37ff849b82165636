export interface Credit {
  name: string;
  summary: string;
  text: string;
}

/** What the app shows or uses besides its own npm packages. */
export const CREDITS: Credit[] = [
  {
    name: 'Maps',
    summary: '©\u00a0OpenMapTiles, ©\u00a0OpenStreetMap',
    text: 'Map data © OpenStreetMap contributors, available under the Open Database Licence (openstreetmap.org/copyright). The tile schema is © OpenMapTiles (openmaptiles.org), and OpenFreeMap serves the tiles.',
  },
  {
    name: 'Brand names and logos',
    summary: 'Trademarks of their owners',
    text: 'Car brand names and logos are trademarks of their owners, who don’t sponsor or endorse this app. They are shown only to identify cars. The artwork comes from Simple Icons (CC0 1.0), car-makes-icons (MIT) and car-brand-logos (MIT).',
  },
  {
    name: 'Country flags',
    summary: 'country-flag-icons, MIT',
    text: 'The flags come from country-flag-icons, © @catamphetamine, used under the MIT License.',
  },
  {
    name: 'Fonts',
    summary: 'Barlow Condensed and Inter, OFL-1.1',
    text: 'Barlow Condensed is © The Barlow Project Authors, and Inter is © The Inter Project Authors. Both are used under the SIL Open Font License 1.1, whose text is with the @expo-google-fonts packages in this list.',
  },
  {
    name: 'Car detection',
    summary: 'MediaPipe Objectron, Apache-2.0',
    text: 'To frame your thumbnails, our server finds the car with the object detection model of Google’s MediaPipe Objectron, used under the Apache License 2.0 (apache.org/licenses/LICENSE-2.0).',
  },
  {
    name: 'Plate lookup',
    summary: 'Dutch open vehicle data, Google ML Kit',
    text: 'Vehicle details come from the Dutch vehicle registry’s open data. Plates are read on your phone by Google ML Kit, under its terms of service (developers.google.com/ml-kit/terms).',
  },
];
