language: turkish
english: English is spoken in tourist areas and little elsewhere.
weekend: [6, 7]
money:
  cards: Cards work almost everywhere in cities.
  cash: Carry lira for markets, minibuses and tips. Change a little at a time, since prices rise fast.
tipping:
  restaurants: Leave about 10% in cash.
  taxis: Round a taxi fare up.
  hotels: Give a porter the lira for a euro or two, and a hammam attendant 10 to 20%.
emergency: { police: "112", ambulance: "112", fire: "112" }
health:
  isTapWaterSafe: false
  water: Tap water is chlorinated, but nearly everyone drinks bottled.
  vaccines: No vaccinations are required. The hepatitis A vaccine is usually advised.
  care: Private hospitals are good, and European health cards are not valid.
  pharmacies: A pharmacy is an eczane, and the one on night duty is nöbetçi.
customs:
  greeting: Say merhaba. Let a woman offer her hand first.
  dining: Tea is offered everywhere and commits you to nothing. Ask the price of fish first.
  dress: In mosques, remove shoes and cover shoulders and knees. Women cover their hair.
  shopHours: Shops open daily until late, but Istanbul's Grand Bazaar shuts on Sundays.
  alcohol: The drinking age is 18. Shops stop selling at 10 pm.
  manners:
    - Insulting Atatürk, the president or the flag is a crime.
    - Taking antiquities, even old coins or stones, out of the country can mean prison.
safety:
  overview: Resorts and tourist cities are generally safe, but keep away from the Syrian and Iraqi borders.
  night: Busy districts are safe late. Never follow a new friend to a bar.
  tips:
    - Stay away from demonstrations, and carry your passport.
    - Buy spirits only from licensed places, since fake alcohol has killed.
    - Learn what to do in an earthquake.
advisory:
  score: 2
  reason: The main concerns are the threat of terrorism and unrest at demonstrations.
  source: { name: Government of Canada, url: "https://travel.gc.ca/destinations/turkiye", asOf: 2026-08 }
transport:
  taxis: Use BiTaksi or Uber, insist on the meter and watch which note you hand over.
  driving: Traffic keeps to the right. Motorway tolls are electronic.
  trains: Fast trains link Istanbul, Ankara and Konya, and sell out.
