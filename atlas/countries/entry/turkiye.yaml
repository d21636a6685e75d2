in: TR
source: { name: Ministry of Foreign Affairs of Türkiye, url: "https://www.mfa.gov.tr", asOf: 2026-02 }
rules:
  - entry: visa-free
    days: 90
    note: The days are counted in any period of 180. Your passport needs 150 days left when you arrive.
    passports: AT BE BG BR CA CH CZ DE DK EE ES FI FR GB GR HR HU IE IT JP KR LT LU MT NL NO NZ PL PT RO SE SG SI SK US
  - entry: e-visa
    days: 30
    note: Apply at evisa.gov.tr before you travel.
    passports: CY MX ZA
  - entry: visa-free
    days: 30
    passports: LV
  - entry: visa
    note: You can get an e-visa instead if you hold a valid Schengen, US, UK or Irish visa.
    passports: IN
