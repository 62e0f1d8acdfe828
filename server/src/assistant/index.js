import recordTexts from './record-texts.js';
import screenTexts from './screen-texts.js';
import texts from './texts.js';

export default { texts: [texts, recordTexts, screenTexts] };
