in: FJ
source: { name: Fiji Immigration, url: "https://www.immigration.gov.fj", asOf: 2026-02 }
rules:
  - entry: visa-free
    days: 120
    note: Have a return or onward ticket to show.
    passports: AT AU BE BG BR CA CH CN CY CZ DE DK EE ES FI FR GB GR HU IE IN IT JP KR LT LU LV MT MX NL NO NZ PL PT RO SE SG SI SK US ZA
