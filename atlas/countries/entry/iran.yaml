in: IR
source: { name: Ministry of Foreign Affairs of Iran, url: "https://evisa.mfa.ir", asOf: 2026-02 }
rules:
  - entry: e-visa
    days: 30
    note: Get approval online first. A visit ends your eligibility for the US ESTA.
    passports: AT AU BE BG CH CY CZ DE DK EE ES FI FR GR HU IE IT KR LT LU LV MT NL NO NZ PL PT RO SE SI SK ZA
  - entry: visa
    note: You must travel with an approved guide, and approval can take months.
    passports: CA GB US
  - entry: visa-free
    days: 21
    passports: CN
  - entry: visa-free
    days: 15
    passports: BR JP MX SG
  - entry: visa
    passports: IN
