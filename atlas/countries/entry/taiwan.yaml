in: TW
source: { name: Bureau of Consular Affairs of Taiwan, url: "https://www.boca.gov.tw", asOf: 2026-02 }
rules:
  - entry: visa-free
    days: 90
    note: Fill in the online arrival form before you fly.
    passports: eu AU CA CH GB JP KR NO NZ US
  - entry: visa-free
    days: 30
    note: Fill in the online arrival form before you fly.
    passports: MY SG
  - entry: visa
    note: Apply at a Taipei representative office.
    passports: BR IN ZA
  - entry: visa
    note: Mainland residents need an entry permit, and tourism is tightly limited.
    passports: CN
