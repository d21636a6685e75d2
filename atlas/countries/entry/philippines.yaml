in: PH
source: { name: Philippine Bureau of Immigration, url: "https://immigration.gov.ph", asOf: 2026-02 }
rules:
  - entry: visa-free
    days: 30
    note: Register on eTravel in the three days before you land. Have a return or onward ticket to show.
    passports: eu AU CA CH GB JP KR MX NO NZ SG US ZA
  - entry: visa-free
    days: 59
    note: Register on eTravel in the three days before you land.
    passports: BR
  - entry: visa-free
    days: 14
    note: Show a hotel booking, proof of funds and a ticket out.
    passports: IN
  - entry: visa
    note: A trial waiver may cover up to 14 days at Manila and Cebu airports, so check before you apply.
    passports: CN
