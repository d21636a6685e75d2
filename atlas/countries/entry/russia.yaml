in: RU
source: { name: Consular Department of the Russian Foreign Ministry, url: "https://evisa.kdmid.ru", asOf: 2026-02 }
rules:
  - entry: e-visa
    days: 30
    note: Apply online at least four days ahead, with medical insurance.
    passports: eu CH IN JP MX NO SG
  - entry: visa-free
    days: 90
    passports: BR ZA
  - entry: visa-free
    days: 60
    passports: KR
  - entry: visa-free
    days: 30
    note: This is a trial scheme, so check that it covers your dates.
    passports: CN
  - entry: visa
    note: Apply at an embassy well ahead, with an invitation or a confirmed booking.
    passports: AU CA GB NZ US
