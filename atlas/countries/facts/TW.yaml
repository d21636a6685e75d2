language: chinese
english: Some English is spoken in Taipei. Signs use traditional characters, which differ from those of the mainland.
weekend: [6, 7]
money:
  cards: Cards work in larger shops, and an EasyCard pays for transport and convenience stores.
  cash: Night markets and small restaurants take cash. Convenience stores have cash machines.
tipping:
  restaurants: There is no tipping, though smart restaurants add 10%.
  taxis: Taxi drivers do not expect a tip.
  hotels: Give a porter in a luxury hotel about NT$100.
emergency: { police: "110", ambulance: "119", fire: "119", note: The 24-hour tourist line is 0800 011 765. }
health:
  isTapWaterSafe: false
  water: Locals boil tap water, and free filtered dispensers are everywhere.
  vaccines: No vaccinations are required. Dengue occurs in the south in summer.
  care: Hospitals are excellent and fairly cheap. Expect to pay first and claim on your insurance.
  pharmacies: Pharmacies are plentiful, and Watsons and Cosmed sell the basics.
  medicines: Cannabis products are illegal, and controlled medicines need a prescription.
customs:
  greeting: Nod and say ni hao.
  dining: Dishes are shared, and you usually pay at the counter.
  dress: Dress is casual. Take off your shoes in homes.
  shopHours: Shops open from about 11 am to 10 pm. Many museums close on Mondays.
  alcohol: The drinking age is 18.
  smoking: Vapes are illegal, and bringing one in is fined.
  manners:
    - Eating, drinking and gum are fined on the metro.
    - Bringing in pork products brings a very large fine.
safety:
  overview: Taiwan has very little crime, and typhoons and earthquakes are the main risks.
  night: Cities are safe at any hour.
  tips:
    - Watch for scooters, even on crossings.
    - Check that mountain roads and Taroko's trails are open.
advisory:
  score: 1
  source: { name: Government of Canada, url: "https://travel.gc.ca/destinations/taiwan", asOf: 2026-08 }
transport:
  taxis: Yellow taxis are metered, and Uber works in cities.
  driving: Traffic keeps to the right. Carry an International Driving Permit with your licence.
  trains: High-speed trains run down the west coast. Book east coast trains early.
