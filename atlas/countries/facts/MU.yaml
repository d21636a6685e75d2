language: french
english: English is official, though people mostly speak Creole and French.
weekend: [6, 7]
money:
  cards: Cards work widely.
  cash: Carry rupees for buses, markets and street food.
tipping:
  restaurants: Tipping is optional, and 5 to 10% is generous in a restaurant.
  taxis: An agreed taxi fare needs no tip.
  hotels: Give a porter 50 to 100 rupees.
emergency: { police: "999", ambulance: "114", fire: "115" }
health:
  isTapWaterSafe: false
  water: Tap water is treated, but drink bottled after storms.
  vaccines: The hepatitis A vaccine is usually advised. Dengue and chikungunya occur, but not malaria. You need a yellow fever certificate if you come from a country where it occurs.
  care: Private clinics are good. Expect to pay first and claim on your insurance.
  pharmacies: Every town has a pharmacy.
  medicines: Carry prescriptions for sedatives and strong painkillers. Drug penalties are severe.
customs:
  greeting: Say bonjour or bonzour.
  dining: Street food such as dholl puri sells out by afternoon.
  dress: Cover up and remove shoes and leather at temples.
  shopHours: Many shops close on Sunday and Thursday afternoons.
  alcohol: The drinking age is 18.
  smoking: Cigarette papers and vapes may not be imported.
  manners:
    - Nude and topless bathing are not accepted on public beaches.
safety:
  overview: Mauritius is generally safe, with some petty theft.
  night: Avoid empty beaches and central Port Louis after dark.
  tips:
    - Wear reef shoes against stonefish.
    - Cyclones are most likely from January to March.
advisory:
  score: 1
  source: { name: Government of Canada, url: "https://travel.gc.ca/destinations/mauritius", asOf: 2026-08 }
transport:
  taxis: There is no Uber, and meters are rarely used. Agree the fare before you get in.
  driving: Traffic keeps to the left. Roads are narrow and poorly lit.
