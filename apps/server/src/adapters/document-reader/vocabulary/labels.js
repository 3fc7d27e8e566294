/** Printed labels by what they introduce. Those of unused values keep decoys out of the fields. */
// prettier-ignore
export const LABELS = {
  name: [
    'الاسم', 'الاسم الكامل', 'الاسم الرباعي', 'الاسم بالعربية', 'اسم حامل البطاقة', 'اسم حامل الرخصة',
    'اسم صاحب الرخصة', 'اسم السائق', 'اسم المقيم', 'المالك', 'اسم المالك', 'مالك المركبة',
    'اسم مالك المركبة', 'Name', 'Full Name', 'Holder', 'Holder Name', 'Driver Name', 'Owner', 'Owner Name',
  ],
  id: [
    'الرقم', 'الهوية', 'رقم الهوية', 'رقم الهوية الوطنية', 'رقم الإقامة', 'رقم السجل المدني',
    'السجل المدني', 'رقم السجل', 'رقم البطاقة', 'الرقم الوطني', 'رقم الرخصة', 'هوية المالك',
    'رقم هوية المالك', 'رقم المالك', 'No', 'Number', 'ID', 'ID No', 'ID Number', 'National ID No',
    'National ID Number', 'Identity No', 'Identity Number', 'Iqama No', 'Iqama Number', 'License No',
    'License Number', 'Owner ID', 'Owner ID No', 'Owner ID Number',
  ],
  birthDate: ['تاريخ الميلاد', 'ت الميلاد', 'الميلاد', 'تاريخ الولادة', 'DOB', 'Date of Birth', 'Birth Date', 'Born'],
  expiryDate: [
    'تاريخ الانتهاء', 'الانتهاء', 'تاريخ انتهاء الصلاحية', 'تاريخ انتهاء الرخصة', 'تاريخ انتهاء الهوية',
    'تاريخ انتهاء الإقامة', 'تاريخ انتهاء الاستمارة', 'انتهاء الصلاحية', 'تاريخ الصلاحية', 'نهاية الصلاحية',
    'صالحة حتى', 'صالحة لغاية', 'صالحة إلى', 'سارية حتى', 'تنتهي في', 'ت الانتهاء', 'DOE', 'Exp', 'Exp Date', 'Expiry',
    'Expires', 'Expires On', 'Expiry Date', 'Expiration Date', 'Date of Expiry', 'Valid Until', 'Valid To', 'Valid Thru',
  ],
  licenseType: [
    'نوع الرخصة', 'فئة الرخصة', 'صنف الرخصة', 'License Type', 'License Class', 'License Category',
  ],
  // A licence's class or a vehicle's model, depending on the document.
  type: ['النوع', 'الفئة', 'Type', 'Class', 'Category'],
  plate: [
    'رقم اللوحة', 'اللوحة', 'لوحة المركبة', 'حروف اللوحة', 'أرقام اللوحة', 'Plate', 'Plate No',
    'Plate Number', 'License Plate',
  ],
  make: [
    'الماركة', 'ماركة المركبة', 'الشركة المصنعة', 'الشركة الصانعة', 'الصانع', 'المصنع', 'Make',
    'Maker', 'Vehicle Make', 'Brand', 'Manufacturer',
  ],
  // In everyday Saudi usage الموديل is the year, so the year is also sought under this label.
  model: ['الطراز', 'طراز المركبة', 'الموديل', 'موديل المركبة', 'Model', 'Vehicle Model'],
  year: [
    'سنة الصنع', 'سنة التصنيع', 'سنة الموديل', 'سنة الإنتاج', 'عام الصنع', 'السنة', 'Year', 'Model Year',
    'Year of Manufacture', 'Manufacture Year', 'Mfg Year',
  ],
  colour: ['اللون', 'لون المركبة', 'اللون الأساسي', 'اللون الرئيسي', 'Color', 'Colour', 'Vehicle Color', 'Main Color'],
  vin: [
    'رقم الهيكل', 'الهيكل', 'رقم الشاص', 'رقم الشاصي', 'رقم الشاسيه', 'VIN', 'VIN No', 'Chassis', 'Chassis No',
    'Chassis Number',
  ],
  sequenceNumber: [
    'الرقم التسلسلي', 'التسلسلي', 'رقم التسلسل', 'التسلسل', 'Serial', 'Serial No', 'Serial Number',
    'Sequence', 'Sequence No', 'Sequence Number', 'Seq No',
  ],
  otherDate: [
    'تاريخ الإصدار', 'الإصدار', 'تاريخ إصدار الرخصة', 'صدرت في', 'ت الإصدار', 'تاريخ التسجيل', 'تاريخ التجديد', 'تاريخ الطباعة',
    'تاريخ الفحص', 'انتهاء الفحص', 'تاريخ انتهاء الفحص', 'انتهاء التأمين', 'تاريخ انتهاء التأمين', 'DOI',
    'Issued', 'Issued On', 'Issue Date', 'Date of Issue', 'Registration Date', 'Inspection Expiry', 'Insurance Expiry',
  ],
  employer: [
    'صاحب العمل', 'اسم صاحب العمل', 'هوية صاحب العمل', 'رقم صاحب العمل', 'رقم هوية صاحب العمل', 'جهة العمل',
    'الكفيل', 'اسم الكفيل', 'رقم الكفيل', 'هوية الكفيل', 'Employer', 'Employer ID', 'Employer No',
    'Employer Name', 'Sponsor', 'Sponsor ID', 'Sponsor No', 'Sponsor Name',
  ],
  vehicleUser: [
    'المستخدم', 'اسم المستخدم', 'هوية المستخدم', 'رقم هوية المستخدم', 'المستخدم الفعلي', 'User', 'User ID',
    'User Name', 'Actual User',
  ],
  birthPlace: ['مكان الميلاد', 'محل الميلاد', 'مكان الولادة', 'POB', 'Place of Birth', 'Birth Place'],
  issuePlace: ['مكان الإصدار', 'جهة الإصدار', 'مكان العمل', 'Place of Issue', 'Issued By'],
  copyNumber: ['رقم النسخة', 'النسخة', 'نسخة', 'Copy', 'Copy No', 'Version'],
  nationality: ['الجنسية', 'Nationality'],
  sex: ['الجنس', 'Sex', 'Gender'],
  occupation: ['المهنة', 'Occupation', 'Profession'],
  religion: ['الديانة', 'Religion'],
  bloodType: ['فصيلة الدم', 'الفصيلة', 'Blood', 'Blood Type', 'Blood Group'],
  restrictions: ['القيود', 'قيود الرخصة', 'Restrictions'],
  registrationType: ['نوع التسجيل', 'نوع اللوحة', 'Reg Type', 'Registration Type', 'Plate Type'],
  bodyType: ['نوع الهيكل', 'Body Type'],
  weight: ['الوزن', 'وزن المركبة', 'الوزن الفارغ', 'Weight', 'Vehicle Weight'],
  capacity: [
    'الحمولة', 'حمولة المركبة', 'عدد الركاب', 'عدد المقاعد', 'سعة المحرك', 'عدد الأسطوانات', 'عدد السلندرات',
    'Capacity', 'Seats', 'Passengers', 'Engine Size', 'Cylinders',
  ],
};

export const OTHER_PERSON_LABELS = ['employer', 'vehicleUser'];

/** Headings, by the document kind that they name. */
// prettier-ignore
export const HEADINGS = {
  identity: [
    'الهوية الوطنية', 'بطاقة الهوية الوطنية', 'بطاقة الهوية', 'هوية وطنية', 'بطاقة الأحوال', 'بطاقة الأحوال المدنية',
    'هوية مقيم', 'هوية مواطن', 'رخصة إقامة', 'بطاقة إقامة', 'National ID', 'National ID Card',
    'National Identity', 'National Identity Card', 'Identity Card', 'Resident Identity', 'Resident ID', 'Residence Permit',
  ],
  license: [
    'رخصة قيادة', 'رخصة القيادة', 'رخصة سياقة', 'رخصة السياقة', 'رخصة قيادة مركبة', 'Driving License',
    'Driver License', "Driver's License",
  ],
  registration: [
    'رخصة سير', 'رخصة السير', 'رخصة سير مركبة', 'استمارة', 'استمارة مركبة', 'استمارة المركبة',
    'شهادة تسجيل مركبة', 'Vehicle Registration', 'Vehicle Registration Card', 'Vehicle License', 'Registration Card',
  ],
  issuer: [
    'المملكة العربية السعودية', 'وزارة الداخلية', 'الإدارة العامة للمرور', 'الأمن العام', 'الأحوال المدنية',
    'المديرية العامة للجوازات', 'Kingdom of Saudi Arabia', 'Ministry of Interior', 'General Directorate of Traffic',
  ],
};
