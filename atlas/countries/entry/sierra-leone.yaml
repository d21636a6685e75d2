in: SL
source: { name: Sierra Leone eVisa, url: "https://www.evisa.sl", asOf: 2026-02 }
rules:
  - entry: e-visa
    note: Many passports can also get the visa on arrival. There is a separate airport security fee.
    passports: eu AU BR CA CH CN GB IN JP KR MX NO NZ SG US ZA
