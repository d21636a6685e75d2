in: KY
source: { name: Cayman Islands Government, url: "https://www.gov.ky", asOf: 2026-02 }
rules:
  - entry: visa-free
    note: Have a return or onward ticket to show.
    passports: eu AU BR CA CH GB JP NO NZ SG US
  - entry: visa
    passports: CN IN
