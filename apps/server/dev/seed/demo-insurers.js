// Invented companies.

function drawLogo(background, shapes) {
  return Buffer.from(
    `<svg xmlns="http://www.w3.org/2000/svg" width="256" height="256" viewBox="0 0 64 64">
      <rect width="64" height="64" rx="16" fill="${background}"/>${shapes}
    </svg>`,
  );
}

export const DEMO_INSURERS = {
  waha: {
    name: 'واحة الأمان للتأمين',
    supportPhone: '8001000101',
    supportEmail: 'care@waha.example',
    logoSvg: drawLogo(
      '#0F766E',
      `<path d="M32 11l17 6v13c0 11-7 19-17 23-10-4-17-12-17-23V17z" fill="#fff"/>
       <path d="M32 20c5 6 8 10 8 14a8 8 0 0 1-16 0c0-4 3-8 8-14z" fill="#14B8A6"/>`,
    ),
  },
  suhail: {
    name: 'سهيل للتأمين التعاوني',
    supportPhone: '8001000202',
    supportEmail: 'care@suhail.example',
    logoSvg: drawLogo(
      '#1E3A8A',
      `<circle cx="32" cy="32" r="15" fill="none" stroke="#93C5FD" stroke-width="2"/>
       <path d="M32 9l5 18 18 5-18 5-5 18-5-18-18-5 18-5z" fill="#fff"/>`,
    ),
  },
  kuthban: {
    name: 'كثبان للتأمين',
    supportPhone: '8001000303',
    supportEmail: 'care@kuthban.example',
    logoSvg: drawLogo(
      '#B45309',
      `<circle cx="43" cy="21" r="7" fill="#FDE68A"/>
       <path d="M9 44c7-15 15-19 23-10s14 9 23 10z" fill="#FCD34D"/>
       <path d="M9 50c12 0 20-4 27-10s13-2 19 10z" fill="#fff"/>`,
    ),
  },
};
