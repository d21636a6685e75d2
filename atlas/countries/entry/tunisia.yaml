in: TN
source: { name: Ministry of Foreign Affairs of Tunisia, url: "https://www.diplomatie.gov.tn", asOf: 2026-02 }
rules:
  - entry: visa-free
    days: 90
    note: You need a passport, since identity cards are not accepted.
    passports: AT AU BE BR CA CH CZ DE DK EE ES FI FR GB HR HU IE IT JP KR LT LU LV MT NL NO NZ PL PT RO SE SG SI SK US ZA
  - entry: visa-free
    note: You need a prepaid hotel booking and a return ticket.
    passports: CN
  - entry: visa-free
    passports: BG GR
  - entry: visa
    passports: IN
