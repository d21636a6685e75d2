in: AG
source: { name: Antigua and Barbuda Immigration, url: "https://immigration.gov.ag", asOf: 2026-02 }
rules:
  - entry: visa-free
    note: Have a return or onward ticket to show.
    passports: eu AU BR CA CH CN GB JP KR MX NO NZ SG US ZA
  - entry: e-visa
    note: Apply on the official site before you travel.
    passports: IN
