in: NG
source: { name: Nigeria Immigration Service, url: "https://immigration.gov.ng", asOf: 2026-02 }
rules:
  - entry: e-visa
    note: Apply online first, and fill in the landing card before you fly.
    passports: eu AU BR CA CH CN GB IN JP KR MX NO NZ SG US ZA
