name: Lahore
depth: short
country: PK
region: asia
timeZone: Asia/Karachi
at: [31.5590, 74.3250]
categories: [city]
tagline: Mughal tilework and midnight dinners
expect: "Punjab's old capital has Pakistan's finest buildings and its biggest appetite. Shops open near noon and families eat out very late. Smog from November to January is among the world's worst, and governments warn of terrorism and advise against travel near the Indian border, so read current advice."
highlights: [The courtyard of Badshahi Mosque, Frescoes at Wazir Khan, Karahi cooked to order]
bestMonths: [2, 3, 10]
nights: [2, 4]
climate:
  highC: [19, 22, 27, 34, 39, 39, 36, 35, 34, 32, 27, 21]
  lowC: [7, 10, 15, 21, 25, 27, 27, 27, 25, 19, 13, 8]
  rainDays: [2, 3, 3, 3, 2, 5, 9, 8, 4, 1, 1, 1]
transport: { mode: taxi, kmh: 19, accessMinutes: 7, advice: "Book cars and rickshaws through inDrive or Yango, and walk inside the walls. The Orange Line stops at Shalimar Gardens." }
areas:
  - { name: The Mall, at: [31.5620, 74.3190], stay: true, about: "The red-brick avenue of the British city." }
  - { name: Walled City, at: [31.5850, 74.3180], about: "Bazaars between Delhi Gate and the fort." }
  - { name: Gulberg, at: [31.5130, 74.3470], stay: true, about: "Modern hotels, shops and restaurants." }
  - { name: Baghbanpura, at: [31.5860, 74.3820], about: "An eastern suburb on the Grand Trunk Road." }
  - { name: Shahdara, at: [31.6225, 74.3030], about: "Royal tombs across the Ravi." }
hubs:
  - { name: Allama Iqbal Airport, is: airport, code: LHE, at: [31.5215, 74.4100], by: taxi, minutes: 35, how: "Arrange a hotel car, since foreigners may be routed round the cantonment." }
  - { name: Lahore Junction, is: station, at: [31.5772, 74.3363], by: taxi, minutes: 15, how: "Rickshaws crowd the front of the fortified station." }
dishes:
  - { name: mutton karahi, for: meal, diets: [halal], about: "Meat fried fast with tomato and ginger, sold by the kilo." }
  - { name: halwa puri, for: meal, diets: [vegetarian], about: "Puffed bread with chickpeas and sweet semolina." }
  - { name: nihari, for: meal, diets: [halal], about: "Beef shank stewed overnight." }
sights:
  - { name: Badshahi Mosque, is: mosque, area: Walled City, at: [31.5881, 74.3107], fame: 5, minutes: 60, tags: [architecture, religion], setting: mixed, price: 0, hours: "08:00-20:00; Fr 08:00-11:30,15:00-20:00", best: sunset,
      why: "A red courtyard built for multitudes", about: "Aurangzeb finished it in 1673; the stone scorches bare feet at midday." }
  - { name: Lahore Fort, aka: [Shahi Qila], is: castle, area: Walled City, at: [31.5882, 74.3150], fame: 5, minutes: 130, tags: [history, art], setting: outdoor, price: 1, hours: "09:00-17:00", kids: great,
      why: "Mirror halls and elephant stairs", about: "Its outer Picture Wall is tiled with polo players and angels." }
  - { name: Wazir Khan Mosque, is: mosque, area: Walled City, at: [31.5832, 74.3236], fame: 5, minutes: 45, tags: [art, religion], setting: mixed, price: 0, hours: "08:00-18:00; Fr 08:00-11:30,15:00-18:00",
      why: "Every surface painted or glazed", about: "Cypresses and flowers have covered this bazaar mosque since about 1640." }
  - { name: Shalimar Gardens, aka: [Shalamar Gardens], is: garden, area: Baghbanpura, at: [31.5850, 74.3820], fame: 4, minutes: 70, tags: [history, nature], setting: outdoor, price: 1, hours: "09:00-17:00",
      why: "Three terraces and 400 fountains", about: "Shah Jahan's pleasure garden is often dry but keeps its full plan." }
  - { name: Shahi Hammam, is: museum, area: Walled City, at: [31.5822, 74.3260], fame: 3, minutes: 35, tags: [history, architecture], setting: indoor, price: 1, hours: "09:00-17:00",
      why: "Walkways over Mughal plumbing", about: "The frescoed bathhouse received travellers just inside Delhi Gate." }
  - { name: Akbari Mandi, is: market, area: Walled City, at: [31.5800, 74.3250], fame: 3, minutes: 45, tags: [food, local-life], setting: outdoor, price: 0, hours: "Mo-Sa 10:30-18:00", best: morning,
      why: "Spice sacks that make you sneeze", about: "The wholesale market takes its name from the emperor Akbar." }
  - { name: Tomb of Jahangir, is: landmark, area: Shahdara, at: [31.6225, 74.3032], fame: 4, minutes: 75, tags: [history, architecture], setting: mixed, price: 1, hours: "09:00-17:00",
      why: "Inlaid marble in a quiet walled garden", about: "The way in is through a huge caravanserai." }
  - { name: Minar-e-Pakistan, is: landmark, area: Walled City, at: [31.5925, 74.3095], fame: 3, minutes: 40, tags: [history], setting: outdoor, price: 0, hours: "08:00-20:00",
      why: "Where a separate state was demanded", about: "The tower in Greater Iqbal Park marks the resolution of 1940." }
  - { name: Anarkali Bazaar, is: market, area: The Mall, at: [31.5715, 74.3115], fame: 3, minutes: 60, tags: [shopping], setting: outdoor, price: 0, hours: "Mo-Sa 11:30-21:00",
      why: "Glass bangles and curled slippers", about: "The street has been trading for two centuries." }
  - { name: Bagh-e-Jinnah, aka: [Lawrence Gardens], is: park, area: The Mall, at: [31.5530, 74.3310], fame: 2, minutes: 50, tags: [nature], setting: outdoor, price: 0, hours: "06:00-20:00", kids: great,
      why: "Old trees round a cricket pavilion", about: "A white colonnaded library stands at its centre." }
  - { name: Alhamra Art Gallery, aka: [Alhamra Arts Council], is: gallery, area: The Mall, at: [31.5583, 74.3290], fame: 2, minutes: 40, tags: [art, architecture], setting: indoor, price: 0, hours: "Mo-Sa 10:00-16:00",
      why: "Pakistani painting in brick bastions", about: "Nayyar Ali Dada's arts centre shows changing exhibitions." }
  - { name: Fort Road Food Street, is: quarter, area: Walled City, at: [31.5868, 74.3115], fame: 4, minutes: 50, tags: [food, views], setting: outdoor, price: 0, hours: "17:00-24:00", best: evening,
      why: "Rooftop tea beside floodlit domes", about: "Painted mansions of the old courtesans' quarter are now restaurants." }
  - { name: Liberty Market, is: market, area: Gulberg, at: [31.5107, 74.3445], fame: 2, minutes: 60, tags: [shopping], setting: mixed, price: 0, hours: "Mo-Sa 12:00-22:00",
      why: "Scarves dyed while you wait", about: "Brides shop this horseshoe of cloth stores." }
eateries:
  - { name: Haveli Restaurant, area: Walled City, at: [31.5870, 74.3113], cuisine: [pakistani], price: 3, serves: [dinner], diets: [halal], hours: "17:00-24:00", book: advised,
      why: "Barbecue above the great mosque" }
  - { name: Butt Karahi, area: The Mall, at: [31.5675, 74.3245], cuisine: [pakistani], price: 2, serves: [lunch, dinner], diets: [halal], hours: "12:30-01:00",
      why: "Butter-laden karahi at Lakshmi Chowk" }
  - { name: Waris Nihari, area: The Mall, at: [31.5740, 74.3140], cuisine: [pakistani], price: 1, serves: [breakfast, lunch, dinner], diets: [halal], hours: "07:00-23:00",
      why: "Marrow stew in a lane off Anarkali" }
  - { name: Cafe Aylanto, area: Gulberg, at: [31.5170, 74.3517], cuisine: [mediterranean], price: 4, serves: [lunch, dinner], diets: [halal, vegetarian], hours: "12:30-23:30",
      why: "A break from spice on MM Alam Road" }
