in: BW
source: { name: Government of Botswana, url: "https://www.gov.bw", asOf: 2026-02 }
rules:
  - entry: visa-free
    days: 90
    note: Children need a full birth certificate.
    passports: eu AU BR CA CH GB JP KR MX NO NZ SG US ZA
  - entry: e-visa
    note: Apply on the official site before you travel.
    passports: CN IN
