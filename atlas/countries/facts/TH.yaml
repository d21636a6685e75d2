language: thai
english: English is common in tourist areas and limited elsewhere.
weekend: [6, 7]
money:
  cards: Cards work in hotels and malls, but stalls take cash or Thai QR payments.
  cash: Cash machines charge foreign cards over 200 baht, so draw larger sums.
  taxes: Smart places add 10% service and 7% VAT.
tipping:
  restaurants: Leave small change, or about 10% in a smart place with no service charge.
  taxis: Round a taxi fare up.
  hotels: Give a porter 20 to 50 baht, and a masseur about 100.
emergency: { police: "191", ambulance: "1669", fire: "199", note: "The tourist police, on 1155, speak English." }
health:
  isTapWaterSafe: false
  water: Drink bottled water. Factory-made ice is generally safe.
  vaccines: Hepatitis A and typhoid vaccines are usually advised. Dengue occurs, so use insect repellent by day. Malaria is confined mostly to forested borders.
  care: Private hospitals are excellent and want proof of insurance.
  pharmacies: Pharmacies are everywhere, and staff often speak English.
  medicines: Opioids and some psychiatric medicines need a permit. Cannabis needs a Thai prescription.
customs:
  greeting: Return a wai, with palms together, or simply smile.
  dining: Eat with the spoon, and use the fork to load it.
  dress: Cover shoulders and knees and remove shoes in temples.
  shopHours: Malls open daily from 10 am to 10 pm.
  alcohol: The drinking age is 20. Hours of sale are limited, and Buddhist holidays are dry.
  smoking: Vapes are illegal, and visitors are fined or arrested for them.
  manners:
    - Insulting the monarchy brings long prison terms.
    - Do not touch heads or point your feet at people or Buddha images.
    - Women must not touch monks.
safety:
  overview: Road accidents are the main danger. Avoid the far south and the Cambodian and Myanmar borders.
  night: Tourist areas are busy late, but watch your drink at beach parties.
  tips:
    - Ride a scooter only with a helmet and a motorcycle licence, or your insurance is void.
    - Ignore anyone who says that a temple is closed.
    - Never leave your passport as a deposit.
advisory:
  score: 2
  reason: The main concerns are political tension and occasional unrest.
  source: { name: Government of Canada, url: "https://travel.gc.ca/destinations/thailand", asOf: 2026-08 }
transport:
  taxis: Use Grab or Bolt, or insist on the meter. Agree tuk-tuk fares first.
  driving: Traffic keeps to the left. Carry an International Driving Permit with your licence.
  trains: Sleepers to Chiang Mai sell out weeks ahead.
