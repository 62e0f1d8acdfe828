/**
 * What people call each kind of care, in English, standard Arabic and Gulf dialect. A benefit is of
 * a kind when its own name holds one of that kind's words. `within` is the broader kind to fall
 * back on when a table has no benefit of this one. A `general` kind counts only when nothing more
 * exact is named. An `exclusive` kind rules the others out: "teeth whitening" is not dental care.
 */
export default {
  dental: {
    words: `dental, dentist, dentistry, tooth, teeth, toothache, molar, filling, cavity, root canal,
      gum, scaling, crown, wisdom tooth, denture,
      علاج عصب, علاج العصب, حشو, تركيبة, تلبيسة, سني,
      أسنان, سنون, سنان, ضرس, ضروس, أضراس, حشوة, حشوات, سحب عصب, لثة, تسوس`,
  },
  orthodontic: {
    words: 'orthodontic, orthodontist, braces, aligner, تقويم, تقويم الأسنان, تقويم أسنان',
    exclusive: true,
  },
  optical: {
    words: `optical, optician, glasses, eyeglasses, spectacles, lens, lenses, frames, eye test,
      eye exam, contacts, optometrist, eye cover, eye coverage, eye care,
      نظري,
      vision, eyesight, نظارة, نظارات, عدسة, عدسات, كشمة, بصريات, فحص نظر, فحص النظر`,
  },
  scan: {
    words: `mri, ct, cat scan, pet scan, scan, magnetic resonance, رنين, مغناطيسي, مقطعية,
      أشعة مقطعية, الأشعة المقطعية, ام ار اي, سي تي`,
    within: 'radiology',
  },
  radiology: {
    words: `radiology, imaging, x ray, xray, ultrasound, ultrasound scan, sonar, mammogram, أشعة,
      سونار, موجات صوتية, ماموجرام`,
  },
  laboratory: {
    words: `laboratory, lab, blood test, urine test, blood work, bloodwork, pathology, biopsy, cbc,
      hba1c, vitamin d test, تحليل فيتامين, تحليل فيتامينات,
      تحليل, تحاليل, مختبر, مخبرية, فحص دم, فحص الدم, فحوصات, خزعة`,
  },
  physiotherapy: {
    words: `physiotherapy, physio, physiotherapist, physical therapy, rehab, rehabilitation,
      علاج طبيعي, العلاج الطبيعي, علاج فيزيائي, تأهيل`,
  },
  medicine: {
    words: `pharmacy, medicine, medication, drug, prescription, prescribed, pill, tablet, antibiotic,
      meds, دواي,
      insulin, inhaler, دواء, دوا, أدوية, صيدلية, وصفة, روشتة, حبوب, مضاد حيوي, انسولين, بخاخ`,
  },
  consultation: {
    words: `consultation, doctor, gp, physician, specialist, clinic visit, checkup, معاينة, أطباء,
      استشارة, كشف, كشفية,
      طبيب, دكتور, دختر, أخصائي, استشاري`,
    within: 'outpatient',
    general: true,
  },
  outpatient: { words: 'outpatient, out patient, عيادات خارجية, العيادات الخارجية', general: true },
  surgery: {
    words: `surgery, surgical, operation, arthroscopy, appendectomy, anaesthesia, anesthesia,
      عملية, عمليات, جراحة, جراحية, تخدير, بنج`,
    within: 'inpatient',
  },
  inpatient: {
    words: `inpatient, in patient, hospital stay, hospitalisation, hospitalization, admission,
      overnight, تنومت, أتنوم,
      admitted, icu, intensive care, تنويم, ترقيد, رقود, عناية مركزة, العناية المركزة`,
  },
  hospital: { words: 'hospital, مستشفى, سبيتار', within: 'inpatient', general: true },
  maternity: {
    words: `maternity, pregnancy, pregnant, having a baby, my delivery,
      normal delivery, baby delivery, توليد,
      birth, childbirth, antenatal, prenatal, caesarean,
      cesarean, c section, أمومة, الحمل, متابعة حمل, حامل, ولادة, قيصرية, نفاس`,
  },
  emergency: { words: 'emergency, er, casualty, accident, طوارئ, طواري, طارئة, حادث' },
  ambulance: { words: 'ambulance, إسعاف' },
  vaccination: {
    words:
      'vaccination, vaccine, immunisation, immunization, flu shot, تطعيم, تطعيمات, لقاح, لقاحات',
  },
  mentalHealth: {
    words: `mental, psychiatry, psychiatric, psychiatrist, psychologist, psychotherapy, counselling,
      depression, anxiety, نفسي, نفسية, اكتئاب`,
  },
  nutrition: { words: 'dietitian, nutritionist, nutrition, تغذية' },
  speech: { words: 'speech therapy, speech therapist, تخاطب, نطق' },
  alternative: { words: 'chiropractor, homeopathy, cupping, massage, حجامة, أعشاب, مساج' },
  hearing: { words: 'hearing, hearing aid, audiology, سماعة, سماعات, السمع, سمعية' },
  dialysis: { words: 'dialysis, غسيل كلى, غسيل الكلى, غسيل كلوي, الغسيل الكلوي' },
  cancer: { words: 'cancer, oncology, chemotherapy, chemo, radiotherapy, سرطان, أورام, كيماوي' },
  cosmetic: {
    words: `cosmetic, hair transplant, nose job, laser hair, liposuction, sunglasses, زراعة شعر,
      إزالة شعر, شفط دهون, نظارة شمسية,
      plastic surgery, whitening, veneer, botox, filler, تجميل, تجميلية, تبييض, فينير, بوتوكس, فيلر`,
    exclusive: true,
  },
  implant: { words: 'implant, زراعة أسنان, زراعة الأسنان, زرعة', exclusive: true },
  transplant: { words: 'transplant, زراعة كلى, زراعة كبد, زراعة أعضاء', exclusive: true },
  bariatric: {
    words: `bariatric, gastric sleeve, gastric bypass, weight loss, تكميم, تحويل مسار, تخسيس`,
    exclusive: true,
  },
  supplement: { words: 'supplement, vitamins, مكملات, فيتامينات', exclusive: true },
  refractive: { words: 'lasik, laser eye, ليزك, تصحيح النظر, تصحيح نظر', exclusive: true },
  fertility: {
    words: 'ivf, fertility, infertility, أطفال الأنابيب, أطفال أنابيب, عقم, حقن مجهري',
    exclusive: true,
  },
};
