in: SZ
source: { name: Government of Eswatini, url: "https://www.gov.sz", asOf: 2026-02 }
rules:
  - entry: visa-free
    days: 30
    passports: AT AU BE BR CA CH CY CZ DE DK EE ES FI FR GB GR HR HU IE IT JP KR LT LU LV MT NL NO NZ PL PT SE SG SI SK US ZA
  - entry: visa
    passports: CN IN
