/**
 * What people call each kind of care, in English, standard Arabic and Gulf dialect. A benefit is of
 * a kind when its own name holds one of that kind's words. `within` is the broader kind to fall
 * back on when a table has no benefit of this one. A `general` kind counts only when nothing more
 * exact is named. An `exclusive` kind rules the others out: "teeth whitening" is not dental care.
 * A kind `absorbs` those that only describe it: "prescription glasses" are not medicines.
 */
export default {
  dental: {
    words: `dental, dentist, dentistry, tooth, teeth, toothache, molar, filling, cavity,
      root canal, gum, scaling, crown, wisdom tooth, denture, extraction, dental bridge,
      periodontal, endodontic, plaque, tartar, oral surgery, oral care, علاج عصب, علاج العصب,
      حشو, تركيبة, تلبيسة, سني, أسنان, سنون, سنان, ضرس, ضروس, أضراس, حشوة, حشوات, سحب عصب, لثة,
      تسوس, خلع, تلبيس, جير, طقم أسنان`,
    absorbs: ['surgery', 'radiology'],
  },
  orthodontic: {
    words: `orthodontic, orthodontist, braces, aligner, invisalign, retainer,
      teeth straightening, تقويم, تقويم الأسنان, تقويم أسنان, مثبت أسنان`,
    exclusive: true,
  },
  optical: {
    words: `optical, optician, glasses, eyeglasses, spectacles, lens, lenses, frames, eye test,
      eye exam, contacts, optometrist, eye cover, eye coverage, eye care, vision, eyesight,
      contact lens, reading glasses, specs, eyewear, eyes tested, eye check, bifocal,
      optometry, sight test, نظري, نظارة, نظارات, عدسة, عدسات, كشمة, بصريات, فحص نظر,
      فحص النظر, فحص عيون, كشف نظر, بصر, إطار نظارة`,
    absorbs: ['medicine'],
  },
  scan: {
    words: `mri, ct, cat scan, pet scan, scan, magnetic resonance, advanced imaging,
      mr imaging, رنين, مغناطيسي, مقطعية, أشعة مقطعية, الأشعة المقطعية, ام ار اي, سي تي,
      طبقي محوري`,
    within: 'radiology',
  },
  radiology: {
    words: `radiology, imaging, x ray, xray, ultrasound, ultrasound scan, sonar, mammogram,
      echo, echocardiogram, radiograph, أشعة, سونار, موجات صوتية, ماموجرام, إيكو, تلفزيونية,
      تصوير طبي`,
    within: 'diagnostics',
  },
  laboratory: {
    words: `laboratory, lab, blood test, urine test, blood work, bloodwork, pathology, biopsy,
      cbc, hba1c, vitamin d test, pcr, swab, blood panel, thyroid panel, lipid, blood count,
      cholesterol test, thyroid test, sugar test, glucose test, covid test, stool test,
      hormone test, allergy test, pregnancy test, pap smear, تحليل فيتامين, تحليل فيتامينات,
      تحليل, تحاليل, مختبر, مخبرية, فحص دم, فحص الدم, فحوصات, خزعة, مسحة, فحص غدة, فحص سكر,
      فحص بول, فحص كوليسترول, فحص فيتامين, فحص هرمونات, تحليل حمل, تحاليل حمل`,
    within: 'diagnostics',
  },
  diagnostics: { words: 'diagnostic, investigations, تشخيصية, فحوصات تشخيصية', general: true },
  physiotherapy: {
    words: `physiotherapy, physio, physiotherapist, physical therapy, rehab, rehabilitation,
      physical therapist, علاج طبيعي, العلاج الطبيعي, علاج فيزيائي, تأهيل, فيزيو`,
  },
  medicine: {
    words: `pharmacy, medicine, medication, drug, prescription, prescribed, pill, tablet,
      antibiotic, meds, insulin, inhaler, pharmaceutical, painkiller, eye drops, syrup, statin,
      metformin, ventolin, chemist, دواي, دواء, دوا, أدوية, صيدلية, وصفة, روشتة, حبوب,
      مضاد حيوي, انسولين, بخاخ, عقاقير, قطرة, مضاد, فنتولين`,
  },
  consultation: {
    words: `consultation, doctor, gp, physician, specialist, clinic visit, checkup,
      office visit, consultant, practitioner, paediatrician, pediatrician, cardiologist,
      dermatologist, gynaecologist, gynecologist, neurologist, urologist, ent, معاينة, أطباء,
      استشارة, كشف, كشفية, طبيب, دكتور, دختر, أخصائي, استشاري, دكاترة`,
    within: 'outpatient',
    general: true,
  },
  outpatient: { words: 'outpatient, out patient, عيادات خارجية, العيادات الخارجية', general: true },
  surgery: {
    words: `surgery, surgical, operation, arthroscopy, appendectomy, anaesthesia, anesthesia,
      operate, knee replacement, hip replacement, cataract, tonsillectomy, tonsils out,
      heart bypass, stent, catheterisation, عملية, عمليات, جراحة, جراحية, تخدير, بنج, استئصال,
      قسطرة, دعامة, مياه بيضاء`,
    within: 'inpatient',
  },
  inpatient: {
    words: `inpatient, in patient, hospital stay, hospitalisation, hospitalization, admission,
      overnight, admitted, icu, intensive care, room and board, hospital room, private room,
      hospital bed, ward, nights in hospital, night in hospital, stay in hospital,
      accommodation, تنومت, أتنوم, تنويم, ترقيد, رقود, عناية مركزة, العناية المركزة, مبيت,
      إقامة وإعاشة, إقامة في مستشفى, غرفة خاصة, تنوم, منوم`,
  },
  hospital: { words: 'hospital, مستشفى, سبيتار', within: 'inpatient', general: true },
  maternity: {
    words: `maternity, pregnancy, pregnant, having a baby, my delivery, normal delivery,
      baby delivery, birth, childbirth, antenatal, prenatal, caesarean, cesarean, c section,
      epidural, giving birth, give birth, expecting, obstetric, postnatal, midwife,
      antenatal scan, pregnancy scan, is delivery, for delivery, توليد, أمومة, الحمل,
      متابعة حمل, حامل, ولادة, قيصرية, نفاس, تولد, بتولد, أولد, حوامل, سونار حمل`,
  },
  emergency: {
    words: 'emergency, er, casualty, accident, a e, emergency room, طوارئ, طواري, طارئة, حادث',
  },
  ambulance: { words: 'ambulance, إسعاف' },
  vaccination: {
    words: `vaccination, vaccine, immunisation, immunization, flu shot, flu jab, jab, booster,
      تطعيم, تطعيمات, لقاح, لقاحات, تحصين, تحصينات`,
  },
  mentalHealth: {
    words: `mental, psychiatry, psychiatric, psychiatrist, psychologist, psychotherapy,
      counselling, depression, anxiety, counseling, counsellor, shrink, behavioural health,
      behavioral health, نفسي, نفسية, اكتئاب`,
  },
  nutrition: { words: 'dietitian, nutritionist, nutrition, تغذية' },
  speech: { words: 'speech therapy, speech therapist, تخاطب, نطق' },
  alternative: {
    words: `chiropractor, homeopathy, cupping, massage, chiropractic, osteopath, herbal,
      herbal medicine, alternative medicine, ayurveda, naturopath, حجامة, أعشاب, مساج, طب بديل,
      طب شعبي, رقية`,
  },
  hearing: {
    words: `hearing, hearing aid, audiology, cochlear, سماعة, سماعات, السمع, سمعية,
      معينات سمعية`,
  },
  dialysis: { words: 'dialysis, غسيل كلى, غسيل الكلى, غسيل كلوي, الغسيل الكلوي' },
  cancer: { words: 'cancer, oncology, chemotherapy, chemo, radiotherapy, سرطان, أورام, كيماوي' },
  cosmetic: {
    words: `cosmetic, hair transplant, nose job, laser hair, liposuction, sunglasses,
      plastic surgery, whitening, veneer, botox, filler, tummy tuck, facelift, face lift,
      eyelid lift, breast lift, augmentation, breast reduction, rhinoplasty, hair removal,
      tattoo, aesthetic, beauty, hollywood smile, coloured contact, colored contact,
      coloured contact lens, colored contact lens, coloured lens, colored lens, scar removal,
      hair loss, زراعة شعر, إزالة شعر, شفط دهون, نظارة شمسية, تجميل, تجميلية, تبييض, فينير,
      بوتوكس, فيلر, شد بطن, شد وجه, نحت, تكبير, تصغير أنف, تنظيف بشرة, تقشير, هوليود,
      عدسات ملونة, نظارات شمسية, تساقط شعر`,
    exclusive: true,
  },
  implant: {
    words: 'implant, زراعة أسنان, زراعة الأسنان, زرعة, زراعة سن, زراعة ضرس, زرع أسنان',
    exclusive: true,
  },
  transplant: { words: 'transplant, زراعة كلى, زراعة كبد, زراعة أعضاء', exclusive: true },
  bariatric: {
    words: `bariatric, gastric sleeve, gastric bypass, weight loss, slimming, obesity,
      gastric band, gastric balloon, تكميم, تحويل مسار, تخسيس, تنحيف, تصغير معدة, قص معدة,
      ربط معدة, بالون معدة, سمنة`,
    exclusive: true,
  },
  supplement: {
    words: `supplement, vitamins, multivitamin, baby formula, protein powder, مكملات,
      فيتامينات, حليب أطفال`,
    exclusive: true,
  },
  refractive: {
    words: `lasik, laser eye, vision correction, refractive, prk, ليزك, تصحيح النظر, تصحيح نظر,
      فيمتو, ليزر عيون`,
    exclusive: true,
  },
  fertility: {
    words: `ivf, fertility, infertility, egg freezing, icsi, iui, أطفال الأنابيب, أطفال أنابيب,
      عقم, حقن مجهري, تجميد بويضات, تلقيح صناعي, تأخر إنجاب`,
    exclusive: true,
  },
  equipment: {
    words: `wheelchair, crutch, cpap, prosthesis, prosthetic, orthotic, medical equipment,
      كرسي متحرك, عكاز, طرف صناعي, أطراف صناعية, أجهزة طبية`,
  },
  homeCare: { words: 'home nursing, home care, تمريض منزلي, رعاية منزلية' },
  transport: { words: 'taxi, parking, تاكسي, مواصلات', exclusive: true },
  unprescribed: {
    words: 'over the counter, otc, without a prescription, بدون وصفة',
    exclusive: true,
  },
  experimental: { words: 'experimental, stem cell, تجريبي, خلايا جذعية', exclusive: true },
  animal: {
    words: 'vet, veterinary, dog, cat, puppy, kitten, my pet, horse, بيطري, قطة, قطو, كلب',
    exclusive: true,
  },
};
