language: arabic
english: English is spoken almost everywhere.
weekend: [5, 6]
money:
  cards: Cards work nearly everywhere.
  cash: The dinar has 1,000 fils and is worth well over two US dollars, so read prices carefully.
tipping:
  restaurants: Leave about 10% in restaurants unless service is on the bill.
  taxis: Round a taxi fare up.
  hotels: Give a porter half a dinar to a dinar.
emergency: { police: "999", ambulance: "999", fire: "999" }
health:
  isTapWaterSafe: false
  water: Tap water is desalinated, but most people drink bottled.
  vaccines: No vaccinations are required. The hepatitis A vaccine is usually advised.
  care: Hospitals are good, and visitors pay.
  pharmacies: Many pharmacies open all night.
  medicines: Carry a prescription for strong painkillers and psychiatric medicines.
customs:
  greeting: Let someone of the other sex offer a hand first.
  dining: Accept coffee with your right hand, and shake the cup when you have had enough.
  dress: Cover shoulders and knees in public.
  shopHours: Malls open daily, and souks pause in the early afternoon.
  alcohol: Licensed hotels and restaurants serve alcohol from 21. Being drunk in public is an offence.
  manners:
    - Do not eat, drink or smoke in public by day during Ramadan.
    - Criticising the king or government is a crime.
safety:
  overview: Street crime is low, but regional conflict can close the airspace.
  night: Manama's hotel districts are safe at night.
  tips:
    - Follow official alerts, and stay away from protests.
    - Summer heat and humidity are extreme.
advisory:
  score: 3
  reason: The main concerns are the risk of missile and drone attacks in the region.
  source: { name: Government of Canada, url: "https://travel.gc.ca/destinations/bahrain", asOf: 2026-08 }
transport:
  taxis: Use Uber or Careem, or insist on the meter.
  driving: Traffic keeps to the right. The alcohol limit is zero.
