language: arabic
english: English is spoken almost everywhere.
weekend: [5, 6]
money:
  cards: Cards work nearly everywhere.
  cash: Keep a few riyals for the souk.
tipping:
  restaurants: Leave about 10% in restaurants unless service is on the bill.
  taxis: Round a taxi fare up.
  hotels: Give a porter 5 to 10 riyals.
emergency: { police: "999", ambulance: "999", fire: "999" }
health:
  isTapWaterSafe: true
  water: Tap water is desalinated and safe, though most people drink bottled.
  vaccines: No vaccinations are required. Just have your routine ones up to date.
  care: Hospitals are excellent, and visitors may have to buy approved health insurance.
  pharmacies: Pharmacies are in every mall.
  medicines: Codeine, tramadol and sedatives need a prescription and a doctor's letter.
customs:
  greeting: Let someone of the other sex offer a hand first.
  dining: Accept coffee and dates with your right hand.
  dress: Cover shoulders and knees in public.
  shopHours: Many shops close on Friday until after midday prayers.
  alcohol: Licensed hotels serve alcohol from 21. You may not bring any in.
  smoking: Vapes may not be imported or sold.
  manners:
    - Do not eat, drink or smoke in public by day during Ramadan.
    - Swearing and kissing in public can lead to arrest.
    - Same-sex relations and sex outside marriage are illegal.
safety:
  overview: Street crime is rare, but regional conflict can close the airspace.
  night: Doha is safe to walk at night.
  tips:
    - Follow official alerts, and do not film military sites.
    - Avoid the midday sun from May to September.
advisory:
  score: 3
  reason: The main concerns are the risk of missile and drone attacks in the region.
  source: { name: Government of Canada, url: "https://travel.gc.ca/destinations/qatar", asOf: 2026-08 }
transport:
  taxis: Karwa taxis are metered, and Uber works.
  driving: Traffic keeps to the right. Go into the dunes only with an experienced driver.
  trains: Doha's metro is cheap and reaches the airport.
