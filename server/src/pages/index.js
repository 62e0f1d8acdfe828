import { joi } from '@rafiq/rules/common/schema';

export default { settings: { PUBLIC_URL: joi.string().uri({ scheme: ['http', 'https'] }) } };
