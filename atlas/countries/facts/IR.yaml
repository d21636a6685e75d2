language: persian
english: Some younger people in cities speak English.
weekend: [5]
money:
  cards: No foreign card works in Iran.
  cash: Bring all your money in euros or US dollars. Prices are usually quoted in tomans rather than rials, so ask which.
tipping:
  restaurants: Smart restaurants add about 10% for service.
  taxis: An agreed taxi fare needs no tip.
  hotels: A small note is enough for a porter.
emergency: { police: "110", ambulance: "115", fire: "125" }
health:
  isTapWaterSafe: false
  water: Drink bottled or purified water.
  vaccines: Hepatitis A and typhoid vaccines are usually advised. Malaria occurs in the south-east.
  care: Private hospitals in Tehran are adequate, but most insurance excludes Iran.
  pharmacies: Imported medicines are scarce. Bring all the medicine that you will need.
customs:
  greeting: Say salam. Men and women do not shake hands in public.
  dining: By the custom of taarof, an offer is refused twice before it is accepted.
  dress: The law requires women to cover their hair, arms and legs. Men do not wear shorts.
  shopHours: Bazaars shut on Fridays, and many offices on Thursdays too.
  alcohol: Alcohol is illegal, and bootleg drink can kill.
  manners:
    - Same-sex relations are illegal, and the penalties are severe.
    - Do not eat, drink or smoke in public by day during Ramadan.
safety:
  overview: Foreigners and dual citizens have been held as hostages, and military strikes have hit cities.
  night: Expect checkpoints at night.
  tips:
    - Stay far from protests.
    - Photographing official sites or flying a drone can bring spying charges.
advisory:
  score: 4
  reason: The main concerns are arbitrary arrest and armed conflict.
  source: { name: Government of Canada, url: "https://travel.gc.ca/destinations/iran", asOf: 2026-08 }
transport:
  taxis: Snapp is the local ride app.
  driving: Traffic keeps to the right. Road deaths are very high.
