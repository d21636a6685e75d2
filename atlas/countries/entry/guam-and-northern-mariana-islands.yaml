in: GU MP
source: { name: US Customs and Border Protection, url: "https://www.cbp.gov", asOf: 2026-02 }
rules:
  - entry: eta
    days: 90
    note: Apply for a US ESTA. Some passports can use the G-CNMI eTA instead, for up to 45 days.
    passports: AT AU BE CH CZ DE DK EE ES FI FR GB GR HR HU IE IT JP KR LT LU LV MT NL NO NZ PL PT SE SG SI SK
  - entry: visa-free
    passports: CA US
  - entry: visa
    note: Apply for a US visitor visa.
    passports: BG BR CY IN MX RO ZA
