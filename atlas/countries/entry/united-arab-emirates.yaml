in: AE
source: { name: UAE Government portal, url: "https://u.ae", asOf: 2026-02 }
rules:
  - entry: visa-free
    days: 90
    note: You get a free stamp at the border.
    passports: AT AU BE BG BR CA CH CY CZ DE DK EE ES FI FR GB GR HR HU IT JP KR LT LU LV MT MX NL NO PL PT RO SE SG SI SK US
  - entry: visa-free
    days: 30
    note: You get a free stamp at the border.
    passports: CN
  - entry: e-visa
    note: Apply through your airline or hotel. Indians with a US, UK or EU visa may get one on arrival.
    passports: IN ZA
  - entry: visa-free
    note: You get a free stamp at the border.
    passports: IE NZ
