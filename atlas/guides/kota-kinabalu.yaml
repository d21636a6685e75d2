name: Kota Kinabalu
aka: [KK, Jesselton]
depth: short
country: MY
region: asia
timeZone: Asia/Kuching
at: [5.9830, 116.0750]
categories: [beach, adventure]
rhythm: nature
tagline: Borneo's sunset coast
expect: >-
  Sabah's capital is a plain post-war town with five coral islands just offshore and Borneo's highest mountain two hours inland.
  Evenings are for the sunset and seafood. Climbing Kinabalu needs a permit months ahead; official warnings about Sabah concern its far eastern coast and islands.
highlights: [Snorkelling twenty minutes from town, Grilled fish at the night market, Cloud forest under Mount Kinabalu]
bestMonths: [1, 2, 3, 4]
nights: [3, 4]
climate:
  highC: [31, 31, 32, 32, 32, 32, 32, 32, 32, 31, 31, 31]
  lowC: [23, 23, 24, 24, 25, 24, 24, 24, 24, 24, 24, 24]
  rainDays: [9, 7, 7, 9, 13, 14, 14, 14, 15, 18, 17, 14]
transport: { mode: taxi, kmh: 26, accessMinutes: 7, advice: "Walk the centre and use Grab for the suburbs. Hire a driver or join a tour for the mountain.", links: [[City Centre, Kinabalu, taxi, 120], [Inanam, Kinabalu, taxi, 120]] }
areas:
  - { name: City Centre, at: [5.9830, 116.0750], stay: true, about: "A narrow strip between a forested ridge and the sea." }
  - { name: Inanam, at: [5.9800, 116.1700], about: "River valleys east of town." }
  - { name: Kinabalu, at: [6.0055, 116.5425], about: "Cool highlands at 1,500 metres." }
hubs:
  - { name: Kota Kinabalu Airport, is: airport, code: BKI, at: [5.9230, 116.0510], by: taxi, minutes: 20, how: "Grab cars cost less than the coupon taxis." }
dishes:
  - { name: hinava, for: snack, about: "Raw mackerel cured in lime with ginger and bitter gourd." }
  - { name: Tuaran mee, for: meal, about: "Springy egg noodles, toasted in the wok." }
  - { name: sang nyuk mee, for: meal, about: "Tender pork in broth with dark noodles on the side." }
sights:
  - { name: Island boat to Manukan and Sapi, is: boat, area: City Centre, at: [5.9905, 116.0790], fame: 5, minutes: 330, tags: [beach, nature, animals], setting: outdoor, price: 2, hours: "08:30-16:30", best: morning, kids: great,
      why: "Reef fish and monitor lizards", about: "Speedboats shuttle round Tunku Abdul Rahman Park.", tip: "Confirm the departure jetty when you buy, as the waterfront is being rebuilt." }
  - { name: Kinabalu Park headquarters, is: hike, area: Kinabalu, at: [6.0055, 116.5425], fame: 5, minutes: 200, tags: [nature, views], setting: outdoor, price: 2, hours: "07:00-17:00", best: morning, effort: moderate,
      why: "Orchids and pitcher plants below the peak", about: "Short trails need no permit, and cloud usually hides the summit by ten." }
  - { name: Tanjung Aru Beach, is: beach, area: City Centre, at: [5.9480, 116.0450], fame: 4, minutes: 70, tags: [beach, views], setting: outdoor, price: 0, hours: "24/7", best: sunset, kids: great,
      why: "Red skies reflected in wet sand", about: "Half the town turns out, with fruit juice from the stalls." }
  - { name: Mari Mari Cultural Village, is: activity, area: Inanam, at: [5.9740, 116.2040], fame: 4, minutes: 180, tags: [history, local-life], setting: mixed, price: 3, hours: "10:00-13:00,14:00-17:00", book: required, kids: great,
      why: "Blowpipes and a longhouse trampoline", about: "Guides lead through the houses of five Sabah peoples." }
  - { name: City Mosque, aka: [Kota Kinabalu City Mosque], is: mosque, area: City Centre, at: [5.9958, 116.1078], fame: 4, minutes: 35, tags: [religion, architecture], setting: mixed, price: 1, hours: "Sa-Th 09:00-11:45,14:00-15:15",
      why: "A blue dome in its own lagoon", about: "It is modelled on the Prophet's Mosque in Medina." }
  - { name: Gaya Street Sunday Market, is: market, area: City Centre, at: [5.9845, 116.0775], fame: 4, minutes: 70, tags: [shopping, food], setting: outdoor, price: 0, hours: "Su 06:30-12:30", best: morning,
      why: "Gongs, orchids and hill coffee", about: "The old main street closes to traffic once a week." }
  - { name: Waterfront night market, is: market, area: City Centre, at: [5.9810, 116.0710], fame: 4, minutes: 60, tags: [food, local-life], setting: outdoor, price: 0, hours: "17:30-22:30", best: evening,
      why: "Mangoes and smoking chicken wings", about: "Ask the price of fish before it goes on the grill." }
  - { name: Sabah Museum, is: museum, area: City Centre, at: [5.9605, 116.0715], fame: 3, minutes: 90, tags: [history, art], setting: mixed, price: 1, hours: "We-Su 09:00-17:00",
      why: "A whale skeleton and bamboo houses", about: "Costumes, trade jars and headhunting are covered indoors." }
  - { name: Kota Kinabalu Wetlands, is: nature, area: City Centre, at: [5.9860, 116.0880], fame: 2, minutes: 70, tags: [nature, animals], setting: outdoor, price: 1, hours: "Tu-Su 08:30-17:00",
      why: "Mudskippers from a boardwalk", about: "A last patch of the mangrove that once lined this coast." }
  - { name: Handicraft Market, aka: [Filipino Market], is: shop, area: City Centre, at: [5.9803, 116.0708], fame: 3, minutes: 35, tags: [shopping], setting: indoor, price: 0, hours: "09:00-20:00",
      why: "Beads, baskets and pavement tailors", about: "Narrow aisles of stalls sell cheap cultured pearls." }
  - { name: Atkinson Clock Tower, is: landmark, area: City Centre, at: [5.9822, 116.0773], fame: 2, minutes: 15, tags: [history], setting: outdoor, price: 0, hours: "24/7", daylight: true,
      why: "A wooden survivor of the 1945 bombing", about: "A mother raised it for a district officer dead at 28." }
eateries:
  - { name: Welcome Seafood, area: City Centre, at: [5.9755, 116.0730], cuisine: [seafood, chinese], price: 2, serves: [lunch, dinner], hours: "12:30-22:30", why: "Choose a crab from walls of tanks" }
  - { name: Yee Fung, area: City Centre, at: [5.9838, 116.0770], cuisine: [malaysian], price: 1, serves: [breakfast, lunch], hours: "07:00-15:00", why: "Laksa and claypot rice on Gaya Street" }
  - { name: Little Italy, area: City Centre, at: [5.9858, 116.0768], cuisine: [italian], price: 2, serves: [lunch, dinner], diets: [vegetarian], hours: "11:00-22:00", kids: great, why: "Pasta for climbers back from the summit" }
  - { name: Fook Yuen Gaya, area: City Centre, at: [5.9858, 116.0780], cuisine: [malaysian, cafe], price: 1, serves: [breakfast, lunch, snack], hours: "07:00-21:00", why: "Thick kaya toast and iced tea" }
