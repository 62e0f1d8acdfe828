const FILE = {
  importNoFile: {
    en: 'Send the file as the request’s body, with the Content-Type text/csv or that of xlsx.',
    ar: 'أرسل الملف في متن الطلب، وحدّد Content-Type بقيمة text/csv أو نوع xlsx.',
  },
  importEmpty: { en: 'The file has a header and no rows.', ar: 'في الملف عناوين أعمدة بلا صفوف.' },
  importRows: {
    en: 'A file can have at most {{limit}} rows. Split it.',
    ar: 'الحد الأقصى لصفوف الملف {{limit}}. قسّمه إلى عدة ملفات.',
  },
  importUnpacked: {
    en: 'This workbook unpacks to more than {{megabytes}} MB. Split it, or save it as CSV UTF-8.',
    ar: 'يتجاوز حجم المصنف بعد فك ضغطه {{megabytes}} ميغابايت. قسّمه أو احفظه بصيغة CSV UTF-8.',
  },
  importWorkbook: {
    en: 'This workbook is damaged, has a password or is not xlsx. Save it again as xlsx or CSV UTF-8.',
    ar: 'المصنف تالف أو محمي بكلمة مرور أو ليس بصيغة xlsx. احفظه من جديد بصيغة xlsx أو CSV UTF-8.',
  },
  importSheet: {
    en: 'Name the sheet to import with the option "sheet": {{sheets}}.',
    ar: 'حدّد الورقة المطلوب استيرادها بالخيار sheet: {{sheets}}.',
  },
  importColumns: {
    en: 'The header lacks these columns: {{columns}}. Add them, or name their headings with the option "columns".',
    ar: 'تنقص صف العناوين هذه الأعمدة: {{columns}}. أضفها، أو حدّد عناوينها بالخيار columns.',
  },
  importColumnTwice: {
    en: 'Two columns have this heading. Remove or rename one.',
    ar: 'يحمل عمودان هذا العنوان. احذف أحدهما أو غيّر اسمه.',
  },
  importMapping: {
    en: 'Write ours=theirs, with commas between pairs. Ours are: {{columns}}.',
    ar: 'اكتب اسم العمود ثم = ثم عنوانه في ملفك، وافصل بفواصل. الأعمدة هي: {{columns}}.',
  },
  importQuote: {
    en: 'A quotation mark in this row is never closed, or the row is over 64 KB long.',
    ar: 'في هذا الصف علامة اقتباس لم تُغلق، أو أن طوله يتجاوز 64 كيلوبايت.',
  },
  importExtraCells: {
    en: 'This row has more cells than the header. Put a value that holds the delimiter in quotation marks.',
    ar: 'خلايا هذا الصف أكثر من العناوين. ضع القيمة التي تحوي فاصلًا بين علامتي اقتباس.',
  },
};

const CELL = {
  importEncoding: {
    en: 'This text was not saved as UTF-8. Save the original as "CSV UTF-8" or as xlsx.',
    ar: 'لم يُحفظ هذا النص بترميز UTF-8. احفظ الملف الأصلي بصيغة CSV UTF-8 أو xlsx.',
  },
  importCellError: {
    en: 'This cell holds a spreadsheet error or a formula without a result. Put its value there.',
    ar: 'في هذه الخلية خطأ أو صيغة بلا نتيجة. اكتب القيمة مكانها.',
  },
  importDigitsLost: {
    en: 'Excel shortened this number (like 1.23E+15) and may have lost its last digits. Format the column as Text and enter it again.',
    ar: 'اختصر Excel هذا الرقم (مثل 1.23E+15) وربما ضاعت خاناته الأخيرة. اجعل تنسيق العمود نصًا وأدخله من جديد.',
  },
  importDateOrder: {
    en: 'This date is ambiguous: its day and month can be read either way. Write it as YYYY-MM-DD, or set the option "dateOrder" to dmy or mdy.',
    ar: 'يمكن قراءة اليوم والشهر في هذا التاريخ بطريقتين. اكتبه بصيغة سنة-شهر-يوم، أو اضبط الخيار dateOrder على dmy أو mdy.',
  },
  importShortYear: {
    en: 'Write this date’s year with four digits.',
    ar: 'اكتب سنة هذا التاريخ بأربعة أرقام.',
  },
  importHijri: {
    en: 'This looks like a Hijri date. Write the Gregorian one.',
    ar: 'يبدو هذا التاريخ هجريًا. اكتب التاريخ الميلادي.',
  },
  importPercent: {
    en: 'A number below 1 may be a share or a percentage. Write it with its sign, like 20% or 0.2%.',
    ar: 'العدد الأقل من 1 قد يكون كسرًا أو نسبة مئوية. اكتبه مع علامته، مثل 20% أو 0.2%.',
  },
};

const ROW = {
  importDisagrees: {
    en: 'Row {{other}} describes the same record with another value. Make them agree.',
    ar: 'يصف الصف {{other}} السجل نفسه بقيمة أخرى. وحّد القيمتين.',
  },
  importEndsBeforeStart: {
    en: 'The cover ends before it starts.',
    ar: 'تاريخ نهاية التغطية يسبق بدايتها.',
  },
  importNotBorn: { en: 'This date of birth is in the future.', ar: 'تاريخ الميلاد في المستقبل.' },
  importNotExpired: {
    en: 'Cover ends only by its endDate. Set that to the last covered day.',
    ar: 'تنتهي التغطية بتاريخ endDate وحده. اجعله آخر يوم مشمول بالتغطية.',
  },
  importOwnPrincipal: {
    en: 'A principal has no other principal. Clear this cell or change the relation.',
    ar: 'لا يتبع العضو الرئيسي عضوًا آخر. أفرغ هذه الخلية أو غيّر صلة القرابة.',
  },
  principalUnknown: {
    en: 'A dependent needs the membership number of a principal who is in this file or already imported.',
    ar: 'يلزم للتابع رقم عضوية لعضو رئيسي وارد في هذا الملف أو مستورد من قبل.',
  },
  importOtherFamily: {
    en: 'This would move the member and their records to another family. End their cover and enrol them under a new membership number.',
    ar: 'سينقل هذا العضو وسجلاته إلى عائلة أخرى. أنهِ تغطيته وسجّله برقم عضوية جديد.',
  },
  importIdTaken: {
    en: 'This national ID belongs to member {{other}}.',
    ar: 'رقم الهوية هذا يخص العضو {{other}}.',
  },
  importOverlap: {
    en: 'This period overlaps the member’s period {{other}} on the same policy. Keep that startDate to change it, or end it first.',
    ar: 'تتداخل هذه الفترة مع فترة العضو {{other}} في الوثيقة نفسها. استخدم تاريخ بدايتها لتعديلها، أو أنهِها أولًا.',
  },
  importOtherBill: {
    en: 'This number already belongs to {{reference}}, whose member, date, amount or services differ.',
    ar: 'هذا الرقم يخص {{reference}}، وفيه عضو أو تاريخ أو مبلغ أو خدمات مختلفة.',
  },
  importDecided: {
    en: '{{reference}} has already been decided otherwise. Reopen it first.',
    ar: 'صدر في {{reference}} قرار مختلف. أعد فتحه أولًا.',
  },
  importOtherPayout: {
    en: 'This pays {{given}}, but the member’s Table of Benefits gives {{ours}}. Check the eligible amount, the benefit’s copay and what is left of its limit.',
    ar: 'المبلغ المعتمد هنا {{given}}، وجدول منافع العضو يعطي {{ours}}. راجع المبلغ المستحق ونسبة التحمّل والمتبقي من حد المنفعة.',
  },
  importCopayDecimals: {
    en: 'A copay has at most two decimal places.',
    ar: 'لنسبة التحمّل خانتان عشريتان على الأكثر.',
  },
  importCurrencyInUse: {
    en: 'Members have already used this benefit in {{other}}. Change its currency from the next periodStart.',
    ar: 'استخدم أعضاء هذه المنفعة بعملة {{other}}. غيّر عملتها بدءًا من الفترة التالية.',
  },
};

export default { errors: { ...FILE, ...CELL, ...ROW } };
