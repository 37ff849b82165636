import type { TextRecognizer } from '@carspotting/mobile/src/adapters/textRecognizer';
import { getScenario } from '../scenario';

export const fakeTextRecognizer: TextRecognizer = {
  async recognizeLines() {
    const { textRecognition, recognizedLines } = getScenario();
    if (textRecognition === 'failing') throw new Error('The scenario has textRecognition=failing');
    return textRecognition === 'stalled' ? new Promise(() => {}) : recognizedLines;
  },
};
