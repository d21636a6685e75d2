in: BN
source: { name: Ministry of Foreign Affairs of Brunei, url: "https://www.mfa.gov.bn", asOf: 2026-02 }
rules:
  - entry: visa-free
    days: 90
    note: Fill in the online arrival form before you fly.
    passports: eu CH GB NO US
  - entry: visa-free
    days: 30
    note: Fill in the online arrival form before you fly.
    passports: KR NZ SG
  - entry: visa-free
    days: 14
    note: Fill in the online arrival form before you fly.
    passports: CA CN JP
  - entry: on-arrival
    days: 30
    passports: AU
  - entry: visa
    passports: BR IN MX ZA
