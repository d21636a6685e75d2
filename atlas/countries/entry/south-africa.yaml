in: ZA
source: { name: South African Department of Home Affairs, url: "https://www.dha.gov.za", asOf: 2026-02 }
rules:
  - entry: visa-free
    days: 90
    note: Your passport needs two blank pages. A child without both parents may need extra papers.
    passports: AT AU BE BR CA CH CZ DE DK ES FI FR GB GR IE IT JP LU MT NL NO NZ PT SE SG US
  - entry: visa-free
    days: 30
    note: Your passport needs two blank pages.
    passports: CY HU KR PL
  - entry: e-visa
    note: Apply on the official site before you travel.
    passports: CN IN MX
