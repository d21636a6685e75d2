language: arabic
english: English is widely spoken.
weekend: [5, 6]
money:
  cards: Cards work nearly everywhere, though some sites take only local KNET cards.
  cash: The dinar has 1,000 fils and is worth over three US dollars.
tipping:
  restaurants: Leave about 10% in restaurants unless service is on the bill.
  taxis: Round a taxi fare up.
  hotels: Give a porter half a dinar.
emergency: { police: "112", ambulance: "112", fire: "112" }
health:
  isTapWaterSafe: true
  water: Tap water is desalinated and safe, though most people filter it.
  vaccines: No vaccinations are required. Just have your routine ones up to date.
  care: Hospitals are good, and visitors pay.
  pharmacies: Many pharmacies open all night.
  medicines: Narcotic and psychiatric medicines need a certified prescription.
customs:
  greeting: Let someone of the other sex offer a hand first.
  dining: Eat and pass food with your right hand. Dinner is late.
  dress: Cover shoulders and knees in public.
  shopHours: Malls open daily until 10 pm or later.
  alcohol: Alcohol is illegal, and you may not bring any in.
  manners:
    - Do not eat, drink or smoke in public by day during Ramadan.
    - Insulting the emir or religion is a crime.
    - Same-sex relations are illegal.
safety:
  overview: Street crime is low, but regional conflict can close the airspace.
  night: The seafront and malls are safe at night.
  tips:
    - Keep away from the Iraqi border, and touch no metal objects in the desert.
    - Summer days can pass 50°C.
advisory:
  score: 3
  reason: The main concerns are the risk of missile and drone attacks in the region.
  source: { name: Government of Canada, url: "https://travel.gc.ca/destinations/kuwait", asOf: 2026-08 }
transport:
  taxis: Use Careem, or agree the fare first.
  driving: Traffic keeps to the right. Driving is fast and aggressive.
