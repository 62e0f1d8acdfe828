import { joi } from '@rafiq/rules/common/schema';
import { ofRecord, staff } from '../core/access.js';
import { abandonedReceipts, downloadReceipt } from './service.js';

const download = {
  method: 'GET',
  summary: 'One of a claim’s receipts, as a JPEG or a PDF',
  query: joi.object({ thumbnail: joi.boolean().description('A small square; photos only') }),
  handler: downloadReceipt,
};

const routes = [
  { ...download, url: '/claims/:id/attachments/:receiptId', access: ofRecord('claims') },
  {
    ...download,
    url: '/staff/claims/:id/attachments/:receiptId',
    office: 'claims receipt',
    access: staff(['claims'], { table: 'claims', byReference: true }),
  },
];

const texts = {
  errors: {
    receiptDamaged: {
      en: 'File {{position}} is damaged or incomplete. Remove it and add it again.',
      ar: 'الملف رقم {{position}} تالف أو غير مكتمل. احذفه وأضفه من جديد.',
    },
    receiptPixels: {
      en: 'File {{position}} is larger than {{megapixels}} megapixels. Take the photo at a normal size.',
      ar: 'الملف رقم {{position}} يتجاوز {{megapixels}} ميغابكسل. التقط الصورة بدقة عادية.',
    },
    receiptPages: {
      en: 'File {{position}} is a TIFF with several pages. Save it as a PDF.',
      ar: 'الملف رقم {{position}} بصيغة TIFF وفيه عدة صفحات. احفظه بصيغة PDF.',
    },
  },
};

export default { routes, texts: [texts], sweeps: [abandonedReceipts] };
