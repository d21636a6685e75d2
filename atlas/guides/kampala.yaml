name: Kampala
depth: short
country: UG
region: africa
timeZone: Africa/Kampala
at: [0.3220, 32.5820]
categories: [city]
tagline: A shrine or palace on every hill
expect: "Uganda's capital is also the seat of the Buganda kingdom, spread over green hills with gridlock in the valleys. People are courteous and the nights are long. The law punishes same-sex relations with extreme severity. Several governments advise against all or non-essential travel to Uganda, so check current advice. Malaria tablets and a yellow fever certificate are needed."
highlights: [The thatched tombs of the kabakas, The view from the minaret, Drummers at the Ndere Centre]
bestMonths: [1, 2, 6, 7, 8, 12]
nights: [2, 3]
climate:
  highC: [28, 29, 28, 27, 27, 27, 26, 27, 27, 27, 27, 27]
  lowC: [18, 18, 18, 18, 18, 17, 17, 17, 17, 17, 17, 17]
  rainDays: [5, 6, 10, 14, 11, 6, 5, 8, 9, 12, 13, 8]
closingDays: Dec 25 off
transport: { mode: taxi, kmh: 15, accessMinutes: 8, advice: "Book cars through SafeBoda or your hotel. Motorcycle taxis beat the jams but crash often." }
areas:
  - { name: Nakasero, aka: [Kololo], at: [0.3220, 32.5820], stay: true, about: "Hotels and embassies above the markets." }
  - { name: Mengo, at: [0.3120, 32.5600], about: "The royal and missionary hills." }
  - { name: Ntinda and Kikaaya, at: [0.3660, 32.6030], about: "Northern suburbs past the bypass." }
  - { name: Namugongo, at: [0.3870, 32.6520], about: "A pilgrimage site to the north-east." }
  - { name: Ggaba, at: [0.2570, 32.6370], about: "A landing on Lake Victoria." }
hubs:
  - { name: Entebbe Airport, is: airport, code: EBB, at: [0.0445, 32.4430], by: taxi, minutes: 75, how: "The expressway is quick, but the last stretch into town is not." }
dishes:
  - { name: a rolex, for: snack, diets: [vegetarian], about: "An omelette rolled in a chapati." }
  - { name: luwombo, for: meal, about: "Chicken or groundnut stew steamed in a banana leaf." }
  - { name: matoke, for: meal, diets: [vegetarian], about: "Mashed green banana, the daily staple." }
sights:
  - { name: Kasubi Tombs, is: landmark, area: Mengo, at: [0.3292, 32.5533], fame: 5, minutes: 65, tags: [history, architecture], setting: mixed, price: 2, hours: "09:00-17:00",
      why: "Four kings under one great thatch", about: "The main house was rebuilt after a fire in 2010, and entry to it may be limited." }
  - { name: Uganda National Mosque, aka: [Gaddafi Mosque], is: mosque, area: Mengo, at: [0.3153, 32.5686], fame: 5, minutes: 65, tags: [religion, views], setting: mixed, price: 1, everyDay: true, hours: "09:00-18:00; Fr 15:00-18:00", effort: moderate,
      why: "Spiral up to count the seven hills", about: "Libya's late ruler paid for it." }
  - { name: Kabaka's Palace, aka: [Lubiri], is: palace, area: Mengo, at: [0.3018, 32.5660], fame: 4, minutes: 65, tags: [history], setting: outdoor, price: 1, hours: "09:00-17:00", kids: dull,
      why: "Royal grounds and Amin's cells", about: "The tour ends in a concrete armoury used for torture." }
  - { name: Ndere Cultural Centre, is: show, area: Ntinda and Kikaaya, at: [0.3665, 32.6170], fame: 4, minutes: 150, tags: [music], setting: outdoor, price: 2, hours: "We,Fr 19:00-21:30; Su 18:00-20:30", best: evening, kids: great,
      why: "Dances from every corner of Uganda", about: "A buffet is served beside the amphitheatre." }
  - { name: Bahá'í Temple, is: temple, area: Ntinda and Kikaaya, at: [0.3643, 32.5885], fame: 4, minutes: 50, tags: [religion, nature], setting: mixed, price: 0, everyDay: true, hours: "09:00-17:00",
      why: "The quietest lawns in the city", about: "The nine-sided hall was the faith's first in Africa." }
  - { name: Namugongo Martyrs' Shrine, aka: [Basilica of the Uganda Martyrs], is: church, area: Namugongo, at: [0.3865, 32.6515], fame: 4, minutes: 65, tags: [religion, history], setting: mixed, price: 1, everyDay: true, hours: "08:00-17:30",
      why: "A copper hut on 22 steel legs", about: "Royal pages who had become Christians were burned here in 1886." }
  - { name: Namirembe Cathedral, is: church, area: Mengo, at: [0.3150, 32.5597], fame: 3, minutes: 35, tags: [religion, views], setting: mixed, price: 1, hours: "Mo-Sa 09:00-17:00",
      why: "Red brick, with drums for bells", about: "Weddings follow one another all Saturday." }
  - { name: Rubaga Cathedral, is: church, area: Mengo, at: [0.3025, 32.5522], fame: 2, minutes: 30, tags: [religion], setting: indoor, price: 0, hours: "Mo-Sa 09:00-17:00",
      why: "The Catholics' rival hilltop", about: "It replaced a palace of Mutesa I." }
  - { name: Nakasero Market, is: market, area: Nakasero, at: [0.3118, 32.5800], fame: 3, minutes: 40, tags: [food], setting: mixed, price: 0, hours: "07:00-18:00", best: morning,
      why: "Jackfruit, vanilla and grasshoppers", about: "The insects are in season round November." }
  - { name: National Theatre craft village, is: market, area: Nakasero, at: [0.3160, 32.5890], fame: 2, minutes: 40, tags: [shopping], setting: mixed, price: 0, hours: "09:00-18:00",
      why: "Bark cloth and coiled baskets", about: "A ring of booths stands behind the 1959 playhouse." }
  - { name: Ggaba landing site, is: market, area: Ggaba, at: [0.2570, 32.6375], fame: 2, minutes: 60, tags: [local-life, views], setting: outdoor, price: 0, hours: "08:00-18:00",
      why: "Fish auctions and marabou storks", about: "Canoes unload perch and firewood from the islands." }
eateries:
  - { name: 2K Restaurant, area: Mengo, at: [0.3170, 32.5640], cuisine: [ugandan], price: 1, serves: [lunch, dinner], diets: [halal], hours: "11:00-21:00",
      why: "Luwombo on Hoima Road" }
  - { name: Khana Khazana, area: Nakasero, at: [0.3310, 32.5890], cuisine: [indian], price: 3, serves: [lunch, dinner], diets: [vegetarian], hours: "12:00-15:00,18:30-22:30",
      why: "Tandoori in a Kololo garden" }
  - { name: Cafe Javas Kampala Road, area: Nakasero, at: [0.3135, 32.5815], cuisine: [cafe], price: 2, serves: [breakfast, lunch, dinner], diets: [halal], hours: "07:00-22:30", kids: great,
      why: "The home-grown chain with huge plates" }
