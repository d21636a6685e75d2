in: UA
source: { name: Ministry of Foreign Affairs of Ukraine, url: "https://mfa.gov.ua", asOf: 2026-02 }
rules:
  - entry: visa-free
    days: 90
    note: Airspace is closed, so entry is by land. Carry medical insurance.
    passports: eu AU BR CA CH GB JP KR NO NZ US
  - entry: e-visa
    note: Apply on the official site before you travel.
    passports: CN IN MX SG ZA
