in: EC
source: { name: Ministry of Foreign Affairs of Ecuador, url: "https://www.cancilleria.gob.ec", asOf: 2026-02 }
rules:
  - entry: visa-free
    days: 90
    note: Land entry may need a criminal record certificate. The Galápagos need a transit card and a park fee.
    passports: eu AU BR CA CH GB JP KR NO NZ SG US ZA
  - entry: e-visa
    note: Apply on the official site before you travel.
    passports: CN IN
