import texts from './texts';

export default { texts };
