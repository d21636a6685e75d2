in: VN
source: { name: Vietnam Immigration Department, url: "https://evisa.gov.vn", asOf: 2026-02 }
rules:
  - entry: e-visa
    days: 90
    note: Apply at least a week ahead, and check that every detail matches your passport.
    passports: AT AU BR CA CN CY EE GR IE IN LT LV MT MX NZ PT US ZA
  - entry: visa-free
    days: 45
    passports: DE DK ES FI FR GB IT JP KR NO SE
  - entry: visa-free
    days: 45
    note: This is a temporary waiver for tourists, so check its conditions.
    passports: BE BG CH CZ HR HU LU NL PL RO SI SK
  - entry: visa-free
    days: 30
    passports: ID MY SG TH
