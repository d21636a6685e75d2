name: Kuwait City
aka: [Kuwait]
depth: short
country: KW
region: middle-east
timeZone: Asia/Kuwait
at: [29.3750, 47.9820]
categories: [city]
tagline: Sequinned towers and a lived-in souq
expect: "Kuwait makes little effort to court tourists, which leaves its market and seafront to the people who live there. Eating out is the national pastime, and alcohol is illegal. You need a car for nearly everything, and summer passes 46 degrees. Several governments advise against non-essential travel because of conflict in the Gulf, so check current advice."
highlights: [Grills in Souq Mubarakiya, The bay from Kuwait Towers, Bedouin weaving at Sadu House]
bestMonths: [1, 2, 3, 11, 12]
nights: [2, 3]
climate:
  highC: [19, 22, 27, 33, 40, 45, 46, 46, 43, 36, 27, 21]
  lowC: [8, 10, 14, 20, 25, 29, 31, 30, 26, 21, 14, 9]
  rainDays: [4, 3, 3, 2, 0, 0, 0, 0, 0, 1, 3, 3]
transport: { mode: taxi, kmh: 30, accessMinutes: 8, advice: "Book through Careem, or settle the fare before getting into a street cab. Only the seafront and souq are pleasant on foot." }
areas:
  - { name: City centre, aka: [Sharq, Qibla], at: [29.3770, 47.9830], stay: true, about: "Offices and markets inside the line of the old wall." }
  - { name: Salmiya and Hawalli, at: [29.3430, 48.0580], stay: true, about: "Dense suburbs along the coast road." }
  - { name: Al Rai, at: [29.3050, 47.9380], about: "Malls and warehouses on the Fifth Ring Road." }
hubs:
  - { name: Kuwait International Airport, is: airport, code: KWI, at: [29.2400, 47.9710], by: taxi, minutes: 30, how: "The terminals are far apart, so confirm yours when leaving." }
dishes:
  - { name: machboos diyay, for: meal, diets: [halal], about: "Chicken on saffron rice with a tomato sauce on the side." }
  - { name: mutabbaq zubaidi, for: meal, about: "Fried silver pomfret over rice and onions." }
  - { name: gers ogaily, for: snack, diets: [vegetarian], about: "Sponge cake with cardamom, saffron and sesame." }
sights:
  - { name: Kuwait Towers, is: viewpoint, area: City centre, at: [29.3899, 48.0033], fame: 5, minutes: 60, tags: [views, architecture], setting: indoor, price: 2, hours: "10:00-22:00", best: sunset, kids: great,
      why: "Water tanks covered in blue discs", about: "The upper sphere has a slowly turning deck." }
  - { name: Souq Mubarakiya, aka: [Souq Al-Mubarakiya], is: market, area: City centre, at: [29.3740, 47.9745], fame: 5, minutes: 90, tags: [food, shopping, local-life], setting: mixed, price: 0, hours: "09:30-22:00; Fr 16:00-22:00", best: evening,
      why: "Dates, oud and prayer beads", about: "The market predates oil and is busiest after evening prayers." }
  - { name: Grand Mosque, is: mosque, area: City centre, at: [29.3790, 47.9748], fame: 4, minutes: 60, tags: [religion, architecture], setting: indoor, price: 0, hours: "Su-Th 09:00-11:30,17:00-19:00", book: advised,
      why: "Plain outside, blue and gold within", about: "Guided visits include the emir's Moroccan-carved room." }
  - { name: Sheikh Abdullah Al Salem Cultural Centre, is: museum, area: Salmiya and Hawalli, at: [29.3435, 48.0400], fame: 4, minutes: 180, tags: [science], setting: indoor, price: 1, hours: "Mo-Th,Sa 10:00-19:00; Fr 14:00-20:00", kids: great,
      why: "A rainforest and a space station", about: "Several big museums open off one shaded street." }
  - { name: Tareq Rajab Museum, is: museum, area: Salmiya and Hawalli, at: [29.3169, 48.0472], fame: 4, minutes: 70, tags: [art], setting: indoor, price: 1, hours: "Sa-Th 09:00-12:00,16:00-19:00",
      why: "Islamic treasures in a villa basement", about: "The family walled up the entrance during the Iraqi occupation." }
  - { name: Al Shaheed Park, is: park, area: City centre, at: [29.3680, 47.9930], fame: 4, minutes: 60, tags: [nature, views], setting: outdoor, price: 0, hours: "06:00-22:00",
      why: "Gardens with the skyline behind", about: "A gate of the old mud wall stands among the olive trees." }
  - { name: Sadu House, is: museum, area: City centre, at: [29.3755, 47.9670], fame: 3, minutes: 40, tags: [art, history], setting: indoor, price: 0, hours: "Sa-Th 09:00-13:00,17:00-20:00",
      why: "Red and black tent weaving", about: "Looms are set up in one of the last courtyard houses." }
  - { name: The Scientific Center, is: aquarium, area: Salmiya and Hawalli, at: [29.3495, 48.0895], fame: 3, minutes: 100, tags: [animals, science], setting: indoor, price: 2, hours: "10:00-19:00; Fr 14:00-20:00", kids: great,
      why: "Gulf sharks and a real trading dhow", about: "Desert creatures come first, then the big tank." }
  - { name: The Avenues, is: shop, area: Al Rai, at: [29.3030, 47.9370], fame: 4, minutes: 120, tags: [shopping], setting: indoor, price: 0, hours: "10:00-22:00",
      why: "Whole streets under a clear roof", about: "In summer this mall serves as the city's town centre." }
  - { name: Friday Market, aka: [Souq Al-Juma], is: market, area: Al Rai, at: [29.3140, 47.9300], fame: 2, minutes: 70, tags: [shopping, local-life], setting: mixed, price: 0, hours: "Fr,Sa 08:00-18:00", best: morning,
      why: "Acres of carpets and cast-offs", about: "Migrant workers furnish whole flats from these sheds." }
  - { name: Sheikh Jaber Al-Ahmad Cultural Centre, aka: [Kuwait Opera House], is: landmark, area: City centre, at: [29.3605, 47.9570], fame: 3, minutes: 40, tags: [architecture], setting: outdoor, price: 0, hours: "10:00-22:00",
      why: "Concert halls cut like gemstones", about: "Titanium shells patterned with stars surround a fountain." }
  - { name: Seif Palace, is: landmark, area: City centre, at: [29.3808, 47.9712], fame: 2, minutes: 15, tags: [history], setting: outdoor, price: 0, hours: "24/7",
      why: "A clock tower roofed in gold", about: "The emir's court is seen from the road, and guards discourage cameras." }
eateries:
  - { name: Freej Swaileh, area: Salmiya and Hawalli, at: [29.3400, 48.0680], cuisine: [kuwaiti], price: 2, serves: [lunch, dinner], diets: [halal], hours: "12:30-23:00",
      why: "Machboos on Salem Al Mubarak Street" }
  - { name: Mais Alghanim, area: City centre, at: [29.3800, 48.0055], cuisine: [lebanese], price: 3, serves: [lunch, dinner], diets: [halal, vegetarian], hours: "12:00-23:00", kids: great,
      why: "A company canteen of 1953, grown grand" }
  - { name: Al Shamam, area: City centre, at: [29.3745, 47.9735], cuisine: [kuwaiti], price: 1, serves: [lunch, dinner], diets: [halal], hours: "12:30-23:00",
      why: "Fish and hot bread in the souq court" }
