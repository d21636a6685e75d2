name: Muscat
aka: [Masqat, Mascate, Maskat]
depth: full
country: OM
region: middle-east
timeZone: Asia/Muscat
at: [23.6130, 58.4600]
categories: [beach, hidden-gems]
rhythm: beach
tagline: White houses between rock and sea
expect: >-
  Oman's capital is a low, white, courteous city strung along 50 km of coast between bare brown ridges, so you need wheels for everything.
  It has an old harbour and souq, good museums and long beaches, with wadis and forts two hours away.
  From May to September it is too hot to be out by day. Cover shoulders and knees, and expect closures on Friday mornings and by day in Ramadan.
  Tension in the Gulf can affect flights and official travel advice, so check before booking.
highlights: [The Grand Mosque in early light, Frankincense smoke in Mutrah Souq, Snorkelling with turtles at the Daymaniyats, Swimming up Wadi Shab]
bestMonths: [10, 11, 12, 1, 2, 3]
nights: [3, 5]
climate:
  highC: [25, 27, 30, 35, 40, 40, 38, 36, 36, 35, 30, 27]
  lowC: [17, 18, 21, 25, 29, 31, 30, 28, 27, 25, 21, 19]
  rainDays: [2, 2, 2, 1, 0, 0, 0, 0, 0, 0, 1, 2]
transport:
  mode: taxi
  kmh: 38
  accessMinutes: 8
  advice: >-
    Book metered cars on the Otaxi app, or agree a fare before getting into a street taxi.
    Hiring a car is easy, with fast, well-signed roads and many speed cameras. Red Mwasalat buses run along the main highway but leave long, hot walks.
  links: [[Bandar Jissah, Qurum, taxi, 35]]
areas:
  - { name: Qurum, aka: [Shatti Al Qurum, Al Qurm], at: [23.6150, 58.4700], stay: true, about: "The central beach district of embassies, hotels and cafés." }
  - { name: Mutrah, aka: [Muttrah, Matrah], at: [23.6215, 58.5640], stay: true, about: "The old trading harbour, and the one part made for walking." }
  - { name: Old Muscat, aka: [Sidab], at: [23.6140, 58.5930], about: "A ceremonial enclave of palace, forts and museums." }
  - { name: Ghubrah, aka: [Al Khuwair, Bawshar], at: [23.5880, 58.4050], stay: true, about: "Malls and mid-priced hotels along the highway." }
  - { name: Al Mouj, aka: [Seeb], at: [23.6300, 58.2680], stay: true, about: "A new marina quarter near the airport, with an old fishing town beyond." }
  - { name: Bandar Jissah, aka: [Qantab, Al Bustan], at: [23.5550, 58.6400], stay: true, about: "Resort coves under cliffs to the south-east." }
hubs:
  - { name: Muscat International Airport, is: airport, code: MCT, at: [23.6010, 58.2880], by: taxi, minutes: 25, how: "Metered taxis wait outside arrivals, and a Mwasalat bus runs to Ruwi." }
  - { name: Port Sultan Qaboos, is: port, at: [23.6275, 58.5660], by: taxi, minutes: 25, how: "A shuttle takes cruise passengers to the gate, ten minutes' walk from the souq." }
dishes:
  - { name: shuwa, for: meal, diets: [halal], about: "Spiced lamb or goat wrapped in leaves and buried with embers for a day." }
  - { name: qabuli, for: meal, diets: [halal], about: "Rice cooked in meat stock with dried lime, chickpeas and raisins." }
  - { name: mishkak, for: snack, diets: [halal], about: "Roadside skewers with a hot tamarind sauce." }
  - { name: khubz rakhal, for: snack, diets: [vegetarian], about: "Paper-thin bread folded round cheese, egg or honey." }
  - { name: Omani halwa, for: snack, diets: [vegetarian], about: "A sticky jelly of sugar, ghee, saffron and rose water." }
  - { name: kahwa, for: drink, diets: [vegetarian, vegan], about: "Cardamom coffee served with dates; shake the cup when you have had enough." }
sights:
  - { name: Sultan Qaboos Grand Mosque, is: mosque, area: Ghubrah, at: [23.5838, 58.3890], fame: 5, minutes: 60, tags: [architecture, religion], setting: mixed, price: 2, hours: "Sa-Th 08:00-11:00", best: morning,
      why: "A carpet that took four years to knot", about: "Sandstone courts lead to a prayer hall with a chandelier 14 m tall.", tip: "Arms and legs must be covered, and women's hair. Young children may be kept out of the main hall." }
  - { name: Mutrah Souq, aka: [Muttrah Souk, Souq Al Dhalam], is: market, area: Mutrah, at: [23.6203, 58.5645], fame: 5, minutes: 80, tags: [shopping, local-life], setting: indoor, price: 0, hours: "Sa-Th 09:00-13:00,16:00-22:00; Fr 16:00-22:00",
      why: "Frankincense, silver and pashminas", about: "Covered alleys branch uphill from the harbour to a quarter of goldsmiths." }
  - { name: Mutrah Corniche, is: quarter, area: Mutrah, at: [23.6220, 58.5630], fame: 5, minutes: 60, tags: [views, local-life], setting: outdoor, price: 0, hours: "24/7", best: sunset,
      why: "Merchants' balconies round the harbour", about: "A curving promenade past a blue minaret, moored dhows and often the sultan's yacht." }
  - { name: Al Alam Palace, is: landmark, area: Old Muscat, at: [23.6152, 58.5942], fame: 4, minutes: 45, tags: [architecture, history], setting: outdoor, price: 0, hours: "24/7",
      why: "Blue and gold between two old forts", about: "The sultan's ceremonial palace is seen from its gates; walk round to the quay for Jalali and Mirani." }
  - { name: National Museum of Oman, is: museum, area: Old Muscat, at: [23.6120, 58.5932], fame: 4, minutes: 110, tags: [history, art], setting: indoor, price: 2, hours: "Sa-Th 10:00-17:00; Fr 14:00-18:00",
      why: "A seafaring nation, well explained", about: "Ships, daggers, model forts and Bronze Age tombs in fourteen cool galleries." }
  - { name: Royal Opera House, aka: [Royal Opera House Muscat], is: landmark, area: Qurum, at: [23.6140, 58.4680], fame: 4, minutes: 45, tags: [architecture, music], setting: indoor, price: 1, hours: "Sa-Th 08:30-17:00",
      why: "Marble and carved teak for a sultan", about: "Short tours show the foyer and auditorium, and the season runs from September to May." }
  - { name: Qurum Beach, aka: [Shatti Al Qurum], is: beach, area: Qurum, at: [23.6195, 58.4660], fame: 4, minutes: 120, tags: [beach, local-life], setting: outdoor, price: 0, hours: "24/7", kids: great,
      why: "Four flat kilometres of sand", about: "Empty by day and full of footballers at dusk; swimwear should be modest away from the hotels." }
  - { name: Dolphin cruise from Bandar Al Rowdha, is: boat, area: Old Muscat, at: [23.5815, 58.6075], fame: 4, minutes: 130, tags: [animals, views], setting: outdoor, price: 3, hours: "10:00-12:10", best: morning, kids: great, book: advised,
      why: "Spinner dolphins by the hundred", about: "Speedboats leave the marina at about 8 and 10 and find pods on most days." }
  - { name: Mutrah Fort, aka: [Muttrah Fort], is: castle, area: Mutrah, at: [23.6208, 58.5672], fame: 3, minutes: 45, tags: [history, views], setting: outdoor, price: 1, hours: "09:00-19:00", effort: moderate, kids: great,
      why: "Portuguese towers over the port", about: "A steep stair climbs to cannon and the best view of the waterfront." }
  - { name: Bait Al Zubair, is: museum, area: Old Muscat, at: [23.6140, 58.5895], fame: 3, minutes: 75, tags: [history, art], setting: indoor, price: 1, hours: "Sa-Th 09:30-17:00",
      why: "One family's daggers and dresses", about: "Several houses of regional costume and modern painting round a garden with a model village." }
  - { name: Mutrah Fish Market, is: market, area: Mutrah, at: [23.6255, 58.5615], fame: 3, minutes: 35, tags: [food, local-life], setting: mixed, price: 0, hours: "06:00-11:00", best: morning,
      why: "Tuna and kingfish straight off the skiffs", about: "Sellers sit among their catch under a rippling roof by Snøhetta." }
  - { name: Bandar Khayran snorkel trip, is: boat, area: Old Muscat, at: [23.5818, 58.6078], fame: 3, minutes: 180, tags: [nature, beach, adventure], setting: outdoor, price: 3, hours: "08:30-16:00", book: advised,
      why: "Coral in a maze of desert inlets", about: "Boats run half an hour down the coast from Bandar Al Rowdha to sheltered coves." }
  - { name: Qantab Beach, is: beach, area: Bandar Jissah, at: [23.5570, 58.6345], fame: 3, minutes: 100, tags: [beach, local-life], setting: outdoor, price: 0, hours: "24/7",
      why: "A fishing cove under ochre cliffs", about: "Village boatmen offer short runs to a sea arch nearby." }
  - { name: Riyam to Mutrah trail, aka: [Mutrah Geotrek, Trail C38], is: hike, area: Mutrah, at: [23.6205, 58.5785], fame: 3, minutes: 120, tags: [nature, views, adventure], setting: outdoor, price: 0, hours: "Oct 15-Apr 15 06:00-17:30", best: morning, effort: hard, kids: dull,
      why: "Wild mountains minutes from the souq", about: "Painted flags mark an old footpath over a ridge and down a dry gorge; keep out if rain threatens." }
  - { name: Riyam Park, is: park, area: Mutrah, at: [23.6220, 58.5790], fame: 2, minutes: 40, tags: [views], setting: outdoor, price: 0, hours: "16:00-22:00", kids: great,
      why: "Lawns below a giant incense burner", about: "Playgrounds and sea views at the east end of the corniche." }
  - { name: Qurum Natural Park, is: park, area: Qurum, at: [23.6190, 58.4880], fame: 2, minutes: 60, tags: [nature, local-life], setting: outdoor, price: 0, hours: "09:00-22:00", kids: great, best: afternoon,
      why: "Roses and picnics by a lake", about: "The city's largest green space, next to a mangrove reserve." }
  - { name: Mohammed Al Ameen Mosque, is: mosque, area: Ghubrah, at: [23.5750, 58.4125], fame: 3, minutes: 30, tags: [architecture, views], setting: outdoor, price: 0, hours: "18:00-21:30", best: evening,
      why: "White domes lit blue at night", about: "A marble mosque on a rise above the expressway, to be admired from outside at this hour." }
  - { name: Oman Aquarium, is: aquarium, area: Al Mouj, at: [23.6250, 58.1180], fame: 2, minutes: 90, tags: [animals], setting: indoor, price: 2, hours: "10:00-20:00", kids: great,
      why: "Rays and penguins out of the heat", about: "Three floors of tanks inside the Mall of Muscat, on the far western edge of town." }
  - { name: Amouage Visitor Centre, is: shop, area: Al Mouj, at: [23.5755, 58.2050], fame: 2, minutes: 45, tags: [shopping], setting: indoor, price: 0, hours: "Su-Th 08:30-16:30", kids: dull,
      why: "Costly perfume, bottled by hand", about: "A short factory tour with raw frankincense and rock rose to smell." }
  - { name: Al Mouj Marina, is: quarter, area: Al Mouj, at: [23.6315, 58.2665], fame: 2, minutes: 60, tags: [local-life, food], setting: outdoor, price: 0, hours: "24/7", best: evening, kids: great,
      why: "Fountains and late coffee by the yachts", about: "A traffic-free waterfront where families walk once the air cools." }
  - { name: Seeb Souq, is: market, area: Al Mouj, at: [23.6815, 58.1860], fame: 2, minutes: 60, tags: [local-life, food], setting: mixed, price: 0, hours: "Sa-Th 08:00-12:30,16:30-21:00; Fr 16:30-21:00",
      why: "Dates and dried shark, no souvenirs", about: "An everyday market one street back from a beach of fishing boats." }
  - { name: Stal Gallery, is: gallery, area: Qurum, at: [23.6000, 58.4500], fame: 1, minutes: 35, tags: [art], setting: indoor, price: 0, hours: "Su-Th 10:00-17:00", kids: dull,
      why: "New work by young Omanis", about: "A villa in Madinat Qaboos with changing shows and artists' studios." }
  - { name: Sunset dhow cruise, is: boat, area: Old Muscat, at: [23.5812, 58.6072], fame: 3, minutes: 120, tags: [views], setting: outdoor, price: 3, hours: "16:00-18:30", best: sunset, book: advised,
      why: "The forts as sailors first saw them", about: "A wooden boat motors from the marina to the mouth of the old harbour, with coffee and dates." }
  - { name: Bawshar dunes, aka: [Bousher Sands], is: nature, area: Ghubrah, at: [23.5545, 58.3920], fame: 2, minutes: 45, tags: [nature, views], setting: outdoor, price: 0, hours: "24/7", best: sunset, effort: moderate,
      why: "A piece of desert in the suburbs", about: "Tall golden slopes to climb barefoot, watching out for four-wheel drives at weekends." }
eateries:
  - { name: Bait Al Luban, area: Mutrah, at: [23.6247, 58.5608], cuisine: [omani], price: 3, serves: [lunch, dinner], diets: [halal, vegetarian], hours: "12:00-23:00; Fr 13:30-23:00", book: advised, why: "Shuwa and frankincense water" }
  - { name: Bin Ateeq, area: Ghubrah, at: [23.5965, 58.4330], cuisine: [omani], price: 1, serves: [lunch, dinner], diets: [halal], hours: "11:00-23:00; Fr 13:30-23:00", why: "Rice platters on a private carpet" }
  - { name: Kargeen, area: Qurum, at: [23.5975, 58.4540], cuisine: [omani, middle-eastern], price: 3, serves: [lunch, dinner], diets: [halal, vegetarian], hours: "12:00-23:30; Fr 13:30-23:30", book: advised, why: "A lantern-hung garden with grills" }
  - { name: Rozna, area: Al Mouj, at: [23.5820, 58.3030], cuisine: [omani], price: 3, serves: [lunch, dinner], diets: [halal], hours: "13:00-23:00", kids: great, why: "Feast dishes in a replica fort" }
  - { name: Turkish House, area: Ghubrah, at: [23.5985, 58.4300], cuisine: [turkish, seafood], price: 2, serves: [lunch, dinner], diets: [halal, vegetarian], hours: "12:00-23:30; Fr 13:30-23:30", why: "Grilled hammour and yard-long bread" }
  - { name: Begum's, area: Ghubrah, at: [23.5930, 58.4250], cuisine: [indian], price: 2, serves: [lunch, dinner], diets: [halal, vegetarian], hours: "12:30-15:30,19:00-23:00", why: "Biryani that Muscat queues for" }
  - { name: Saravanaa Bhavan Ruwi, area: Mutrah, at: [23.5950, 58.5460], cuisine: [indian, vegetarian], price: 1, serves: [breakfast, lunch, dinner], diets: [vegetarian, vegan], hours: "08:00-15:00,18:00-22:30", why: "Dosas and thalis in Little India" }
  - { name: Mumtaz Mahal, area: Qurum, at: [23.6225, 58.4880], cuisine: [indian], price: 3, serves: [lunch, dinner], diets: [vegetarian], hours: "12:30-14:30,19:00-23:00", why: "Mughal curries on a hill above the park" }
  - { name: The Beach Restaurant, area: Ghubrah, at: [23.6035, 58.3990], cuisine: [seafood], price: 4, serves: [dinner], hours: "Oct-Apr 19:00-22:30", book: required, kids: dull, why: "The Chedi's firelit seafood terrace" }
  - { name: D'Arcy's Kitchen, area: Qurum, at: [23.6170, 58.4645], cuisine: [cafe, international], price: 2, serves: [breakfast, lunch, dinner], diets: [vegetarian], hours: "08:00-22:00", kids: great, why: "Cooked breakfasts near the beach" }
  - { name: Trader Vic's, area: Qurum, at: [23.6160, 58.4655], cuisine: [polynesian], price: 3, serves: [dinner, drinks], hours: "18:00-24:00", kids: dull, why: "Mai tais and a Latin band" }
  - { name: Fast Food 'n' Juice Centre, area: Mutrah, at: [23.6206, 58.5648], cuisine: [middle-eastern, cafe], price: 1, serves: [lunch, dinner, snack], diets: [halal], hours: "10:00-22:00; Fr 14:00-22:00", why: "Shawarma and lemon-mint by the souq" }
  - { name: Royal House, area: Mutrah, at: [23.6207, 58.5660], cuisine: [omani, indian], price: 2, serves: [lunch, dinner], diets: [halal, vegetarian], hours: "11:00-22:30; Fr 13:30-22:30", why: "Curries and fish on the corniche" }
  - { name: Blue Marlin, area: Old Muscat, at: [23.5812, 58.6066], cuisine: [seafood, international], price: 2, serves: [breakfast, lunch, dinner], hours: "08:00-21:30", why: "A quayside meal after the boats" }
  - { name: Al Tanoor, area: Bandar Jissah, at: [23.5490, 58.6600], cuisine: [middle-eastern], price: 4, serves: [dinner], diets: [halal, vegetarian], hours: "18:30-22:00", book: advised, why: "A Gulf buffet at the Shangri-La" }
  - { name: Shakespeare and Co. Al Mouj, area: Al Mouj, at: [23.6310, 58.2670], cuisine: [cafe, international], price: 2, serves: [breakfast, lunch, dinner], diets: [halal, vegetarian], hours: "08:00-23:00", why: "Crêpes and chintz at the marina" }
dayTrips:
  - name: Wadi Shab and the coast
    at: [22.9000, 59.1900]
    by: car
    minutes: 105
    around: car
    how: "Follow Route 17 towards Sur; an ordinary car will do. Never enter a wadi when rain is forecast."
    about: "Palm-filled gorges that cut down to the sea."
    sights:
      - { name: Wadi Shab, is: hike, at: [22.8390, 59.2455], fame: 5, minutes: 220, tags: [nature, adventure], setting: outdoor, price: 1, hours: "08:00-17:00", effort: hard, best: morning,
          why: "Walk, then swim to a cave waterfall", about: "A boat hop and 45 rocky minutes lead to a chain of green pools.", tip: "The last pool is out of your depth, so weak swimmers should hire a life jacket." }
      - { name: Bimmah Sinkhole, aka: [Hawiyyat Najm], is: nature, at: [23.0360, 59.0720], fame: 4, minutes: 50, tags: [nature], setting: outdoor, price: 1, hours: "08:00-18:00", kids: great, effort: moderate,
          why: "A turquoise crater with nibbling fish", about: "Concrete steps descend to brackish water in a roadside park." }
  - name: Nizwa
    at: [22.9330, 57.5310]
    by: car
    minutes: 105
    around: car
    how: "Take Route 15 inland. For the Friday goat auction, arrive by 7."
    about: "The old capital of the interior, in a sea of date palms."
    sights:
      - { name: Nizwa Fort, is: castle, at: [22.9333, 57.5303], fame: 4, minutes: 90, tags: [history, views], setting: mixed, price: 2, hours: "08:00-18:00; Fr 08:00-11:30,13:30-18:00", kids: great, effort: moderate,
          why: "A huge drum tower full of traps", about: "Built in the 1650s with pitfalls and slots for pouring boiling date syrup." }
      - { name: Nizwa Souq, is: market, at: [22.9325, 57.5320], fame: 4, minutes: 60, tags: [shopping, local-life], setting: mixed, price: 0, hours: "07:00-13:00,16:00-20:00; Fr 06:00-11:00", best: morning,
          why: "Pots, rifles and a hall of dates", about: "Each trade has its own building inside the town wall." }
      - { name: Birkat Al Mouz, is: ruins, at: [22.9245, 57.6700], fame: 3, minutes: 50, tags: [history, nature], setting: outdoor, price: 0, hours: "24/7", effort: moderate,
          why: "A mud-brick village above an oasis", about: "An ancient falaj channel still runs past the abandoned houses." }
  - name: Daymaniyat Islands
    aka: [Dimaniyat Islands]
    at: [23.8550, 58.0900]
    by: ferry
    minutes: 80
    around: ferry
    how: "Tour boats leave Al Mouj or Seeb at about 8:30, and the operator arranges the permit."
    about: "Nine bare islets in a marine reserve."
    sights:
      - { name: Daymaniyat reefs, is: boat, at: [23.8570, 58.0950], fame: 4, minutes: 150, tags: [animals, adventure], setting: outdoor, price: 4, hours: "08:30-16:00", book: required, kids: great, best: morning,
          why: "Green turtles on nearly every swim", about: "Two snorkel stops over coral, with a chance of whale sharks in early autumn." }
      - { name: Daymaniyat beach landing, is: beach, at: [23.8590, 58.0920], fame: 2, minutes: 50, tags: [beach], setting: outdoor, price: 0, hours: "Nov-Apr 09:00-16:00",
          why: "White sand with only ospreys on it", about: "Going ashore is banned for the rest of the year, while birds and turtles nest." }
