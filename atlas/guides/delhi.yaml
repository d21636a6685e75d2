name: Delhi
aka: [New Delhi, Dilli]
depth: full
country: IN
region: asia
timeZone: Asia/Kolkata
at: [28.6290, 77.2190]
categories: [city]
tagline: Tombs, bazaars and seven old cities
expect: >-
  Delhi runs from the packed Mughal lanes of the north, through the avenues of the British capital, to suburbs scattered with sultans' tombs.
  The metro is excellent, but pavements are poor and touts persistent, and women should use booked cabs after dark.
  Smog is hazardous from late October to January, and May and June pass 40°C. Drink sealed or filtered water. Central sights close around 26 January and 15 August.
highlights:
  - Late light on Humayun's Tomb
  - A cycle rickshaw through Chandni Chowk
  - The carved tower of the Qutub Minar
  - The free kitchen at Bangla Sahib
  - The morning train to the Taj Mahal
bestMonths: [2, 3, 10, 11]
nights: [3, 4]
climate:
  highC: [20, 24, 30, 37, 40, 39, 36, 34, 34, 33, 28, 23]
  lowC: [8, 11, 15, 21, 26, 28, 27, 27, 25, 20, 13, 8]
  rainDays: [2, 2, 2, 1, 3, 5, 10, 10, 6, 1, 0, 1]
transport:
  mode: metro
  kmh: 26
  accessMinutes: 18
  advice: >-
    The metro is cheap and cooled, with bag checks at the gates and a carriage reserved for women.
    Use Uber or Ola for cars and auto-rickshaws, and walk or take a cycle rickshaw in Old Delhi. Disregard anyone who says that your hotel, train or sight is closed.
areas:
  - { name: Connaught Place, aka: [CP, Rajiv Chowk], at: [28.6300, 77.2160], stay: true, about: "White colonnaded circles where the main metro lines cross." }
  - { name: Old Delhi, aka: [Shahjahanabad], at: [28.6530, 77.2340], about: "Shah Jahan's walled city, now one enormous wholesale bazaar." }
  - { name: "Lutyens' Delhi", aka: [Central Vista], at: [28.6110, 77.2220], stay: true, about: "Ministries, museums and bungalows along tree-lined roundabouts." }
  - { name: Nizamuddin and Lodhi Road, aka: [Nizamuddin], at: [28.5930, 77.2350], stay: true, about: "Gardens and tombs gathered near a Sufi saint's grave." }
  - { name: Mehrauli, at: [28.5230, 77.1860], about: "The oldest inhabited part of the city, on the southern ridge." }
  - { name: Hauz Khas, at: [28.5600, 77.2000], stay: true, about: "Comfortable southern neighbourhoods with guesthouses and parks." }
  - { name: Chanakyapuri, at: [28.5920, 77.1800], about: "The embassy district." }
  - { name: Kalkaji, at: [28.5535, 77.2580], about: "A south-eastern hill with temples of several faiths." }
  - { name: East Delhi, at: [28.6130, 77.2780], about: "The far bank of the Yamuna, on the blue line." }
hubs:
  - { name: Indira Gandhi International Airport, is: airport, code: DEL, at: [28.5562, 77.0870], by: metro, minutes: 45, how: "The Airport Express runs from Terminal 3 to Shivaji Stadium and New Delhi; Terminal 1 is on the magenta line." }
  - { name: New Delhi railway station, is: station, at: [28.6425, 77.2200], by: metro, minutes: 20, how: "Leave by the Ajmeri Gate side for the yellow line, one stop from Rajiv Chowk." }
  - { name: Hazrat Nizamuddin station, is: station, at: [28.5888, 77.2535], by: taxi, minutes: 35, how: "Book a cab by app or use the prepaid booth." }
dishes:
  - { name: butter chicken, for: meal, about: "Tandoori chicken in tomato and cream, devised here by refugees from Peshawar." }
  - { name: chole bhature, for: meal, diets: [vegetarian], about: "Dark spiced chickpeas with a balloon of fried bread, eaten before mid-afternoon." }
  - { name: dal makhani, for: meal, diets: [vegetarian], about: "Black lentils simmered overnight with butter." }
  - { name: nihari, for: meal, diets: [halal], about: "Slow-stewed shank with ginger, the old city's winter breakfast." }
  - { name: aloo tikki chaat, for: snack, diets: [vegetarian], about: "Crisp potato cakes under yoghurt, tamarind and mint chutney." }
  - { name: jalebi, for: snack, diets: [vegetarian], about: "Coils of batter fried in ghee and soaked in syrup." }
  - { name: masala chai, for: drink, diets: [vegetarian], about: "Tea boiled with milk, sugar, ginger and cardamom." }
sights:
  - { name: "Humayun's Tomb", is: landmark, area: Nizamuddin and Lodhi Road, at: [28.5933, 77.2470], fame: 5, minutes: 105, tags: [architecture, history], setting: outdoor, price: 1, hours: "07:00-18:00", best: afternoon, daylight: true,
      why: "The garden tomb that led to the Taj", about: "A red sandstone mausoleum of about 1570, at the crossing of four water channels.", tip: "The underground site museum by the entrance shuts on Mondays." }
  - { name: Qutub Minar, aka: [Qutb Minar, Qutab Minar], is: ruins, area: Mehrauli, at: [28.5250, 77.1865], fame: 5, minutes: 90, tags: [history, architecture], setting: outdoor, price: 1, hours: "07:00-20:00",
      why: "A 73-metre minaret begun in 1199", about: "The fluted tower rises over a mosque made of temple columns and an iron pillar that has barely rusted." }
  - { name: Red Fort, aka: [Lal Qila], is: castle, area: Old Delhi, at: [28.6559, 77.2385], fame: 5, minutes: 110, tags: [history, architecture], setting: outdoor, price: 1, hours: "Tu-Su 09:30-16:30; Jan 21-Jan 31,Jul 15-Aug 15 off",
      why: "The Mughal emperors' last palace", about: "Marble audience halls and British barracks stand within two kilometres of wall.", tip: "Buy online to skip the ticket line, and never from a tout." }
  - { name: Jama Masjid, is: mosque, area: Old Delhi, at: [28.6507, 77.2334], fame: 4, minutes: 55, tags: [religion, architecture, views], setting: outdoor, price: 1, hours: "08:00-12:00,14:00-16:00; Fr 08:00-11:00", effort: moderate,
      why: "A courtyard that holds 25,000", about: "Shah Jahan's congregational mosque has a minaret that you can climb for the roofscape.", tip: "Cover arms and legs, and bring socks for the hot stone." }
  - { name: Chandni Chowk, is: quarter, area: Old Delhi, at: [28.6562, 77.2310], fame: 5, minutes: 100, tags: [local-life, food, shopping], setting: outdoor, price: 0, hours: "Mo-Sa 10:30-20:00", effort: moderate,
      why: "Old Delhi's bazaars at full tilt", about: "Lanes for silver, wedding braid and fried parathas branch off the old processional street." }
  - { name: India Gate, aka: [Kartavya Path], is: landmark, area: "Lutyens' Delhi", at: [28.6129, 77.2295], fame: 4, minutes: 45, tags: [history, local-life], setting: outdoor, price: 0, hours: "06:00-23:00; Jan 20-Jan 26 off", best: sunset,
      why: "A war arch where families stroll", about: "Lutyens's memorial closes a long vista of lawns from the president's palace." }
  - { name: Gurudwara Bangla Sahib, aka: [Bangla Sahib], is: temple, area: Connaught Place, at: [28.6264, 77.2091], fame: 4, minutes: 65, tags: [religion, local-life, food], setting: mixed, price: 0, hours: "24/7", kids: great,
      why: "Hymns, a pool and a kitchen for all", about: "Volunteers at the gold-domed Sikh temple feed tens of thousands every day.", tip: "Scarves are lent at the visitors' room; leave tobacco behind." }
  - { name: Lodhi Garden, aka: [Lodi Gardens], is: park, area: Nizamuddin and Lodhi Road, at: [28.5931, 77.2197], fame: 4, minutes: 65, tags: [nature, history], setting: outdoor, price: 0, hours: "06:00-19:30", best: morning, kids: great,
      why: "Parakeets and 15th-century domes", about: "Sultans' tombs stand on lawns used for yoga, cricket and courting." }
  - { name: Akshardham, aka: [Swaminarayan Akshardham], is: temple, area: East Delhi, at: [28.6127, 77.2773], fame: 4, minutes: 180, tags: [religion, architecture], setting: mixed, price: 0, hours: "Tu-Su 10:00-19:30", best: afternoon, kids: great,
      why: "A modern temple carved all over", about: "Finished in 2005 on a plinth of stone elephants, with a ticketed boat ride and fountain show.", tip: "Phones and bags must be left in the cloakroom, and entry ends at 6.30." }
  - { name: Lotus Temple, is: temple, area: Kalkaji, at: [28.5535, 77.2588], fame: 4, minutes: 55, tags: [architecture, religion], setting: mixed, price: 0, hours: "Tu-Su 09:00-17:00",
      why: "Silence under 27 marble petals", about: "The Bahá'í house of worship has no images or sermons and admits everyone." }
  - { name: Gandhi Smriti, aka: [Birla House], is: museum, area: "Lutyens' Delhi", at: [28.6018, 77.2143], fame: 4, minutes: 65, tags: [history], setting: mixed, price: 0, hours: "Tu-Su 10:00-17:00; Jan 26,Aug 15 off",
      why: "Gandhi's last room and last steps", about: "Footprints cross the garden to the place where he was shot in January 1948.", tip: "It also closes on the second Saturday of the month." }
  - { name: Khari Baoli, aka: [Spice Market], is: market, area: Old Delhi, at: [28.6575, 77.2215], fame: 3, minutes: 45, tags: [food, local-life, shopping], setting: outdoor, price: 0, hours: "Mo-Sa 10:30-19:00", best: morning,
      why: "Chilli dust thick enough to cough on", about: "Porters haul sacks of turmeric and nuts along a street that has sold them since the 1600s." }
  - { name: Sunder Nursery, is: garden, area: Nizamuddin and Lodhi Road, at: [28.5958, 77.2452], fame: 3, minutes: 75, tags: [nature, history], setting: outdoor, price: 1, hours: "07:00-18:00", kids: great,
      why: "Peacocks among restored pavilions", about: "A government plant nursery remade as a park with fountains, a lake and a playground." }
  - { name: Crafts Museum, aka: [National Crafts Museum, National Handicrafts and Handlooms Museum], is: museum, area: "Lutyens' Delhi", at: [28.6135, 77.2420], fame: 3, minutes: 90, tags: [art, local-life, shopping], setting: mixed, price: 1, hours: "Tu-Su 10:00-17:00; Jan 26,Aug 15,Oct 2 off", kids: great,
      why: "Village huts and working artisans", about: "Textiles, carved house fronts and painted mud walls from every part of India." }
  - { name: National Gallery of Modern Art, aka: [NGMA, Jaipur House], is: gallery, area: "Lutyens' Delhi", at: [28.6101, 77.2344], fame: 3, minutes: 95, tags: [art], setting: indoor, price: 1, hours: "Tu-Su 11:00-18:00; Jan 26,Aug 15,Oct 2 off", kids: dull,
      why: "Amrita Sher-Gil and the Tagores", about: "Indian painting since the 1850s, in the grounds of the Maharaja of Jaipur's town house." }
  - { name: Agrasen ki Baoli, is: ruins, area: Connaught Place, at: [28.6261, 77.2250], fame: 3, minutes: 25, tags: [history, architecture], setting: outdoor, price: 0, hours: "09:00-17:00", effort: moderate,
      why: "A stepwell hidden among offices", about: "About a hundred stairs descend between arched niches full of pigeons." }
  - { name: Nizamuddin Dargah, aka: [Hazrat Nizamuddin Dargah], is: mosque, area: Nizamuddin and Lodhi Road, at: [28.5913, 77.2419], fame: 3, minutes: 65, tags: [religion, music], setting: mixed, price: 0, hours: "06:00-22:00", best: evening,
      why: "Qawwali at a Sufi saint's tomb", about: "Alleys of rose sellers lead to a marble court where singers gather on many evenings.", tip: "Cover your head and guard your pockets. Women may not enter the inner chamber." }
  - { name: Hauz Khas Village, aka: [Hauz Khas Complex], is: ruins, area: Hauz Khas, at: [28.5530, 77.1930], fame: 3, minutes: 80, tags: [history, views, shopping], setting: outdoor, price: 1, hours: "10:00-18:00", best: sunset,
      why: "A medieval college above a lake", about: "Feroz Shah's madrasa and tomb lie at the end of a lane of boutiques and bars." }
  - { name: Dilli Haat, aka: [Dilli Haat INA], is: market, area: Hauz Khas, at: [28.5731, 77.2080], fame: 3, minutes: 80, tags: [shopping, food], setting: outdoor, price: 1, hours: "10:30-22:00", best: evening, kids: great,
      why: "Crafts and cooking from every state", about: "Makers take short turns at the stalls of this traffic-free government bazaar." }
  - { name: Connaught Place arcades, is: quarter, area: Connaught Place, at: [28.6328, 77.2197], fame: 3, minutes: 60, tags: [shopping, architecture, nightlife], setting: mixed, price: 0, hours: "11:00-23:00", best: evening,
      why: "A lap of the 1930s colonnades", about: "Bookstalls, cinemas and bars ring a park with an outsize flag.", tip: "Friendly strangers offering a tourist office or emporium are on commission." }
  - { name: Jantar Mantar, is: landmark, area: Connaught Place, at: [28.6271, 77.2166], fame: 3, minutes: 35, tags: [science, history], setting: outdoor, price: 1, hours: "07:00-17:30",
      why: "Sundials the size of houses", about: "Jai Singh II built these red masonry instruments in 1724 to correct the calendar." }
  - { name: Purana Qila, aka: [Old Fort], is: castle, area: "Lutyens' Delhi", at: [28.6096, 77.2420], fame: 3, minutes: 70, tags: [history, architecture], setting: outdoor, price: 1, hours: "07:00-17:00",
      why: "The fort where Humayun fell downstairs", about: "Huge gates enclose lawns, an inlaid mosque and the emperor's fatal library tower." }
  - { name: Mehrauli Archaeological Park, aka: [Jamali Kamali], is: ruins, area: Mehrauli, at: [28.5200, 77.1875], fame: 3, minutes: 85, tags: [history, nature], setting: outdoor, price: 1, hours: "07:00-17:30",
      why: "Tombs and stepwells in the scrub", about: "Paths link dozens of monuments, among them a poet's mosque and a British official's follies." }
  - { name: "Safdarjung's Tomb", aka: [Tomb of Safdar Jang], is: landmark, area: Nizamuddin and Lodhi Road, at: [28.5893, 77.2120], fame: 3, minutes: 40, tags: [architecture, history], setting: outdoor, price: 1, hours: "07:00-17:30",
      why: "The last of the big Mughal tombs", about: "An onion-domed mausoleum of 1754 with palm avenues and few visitors." }
  - { name: Raj Ghat, is: landmark, area: Old Delhi, at: [28.6406, 77.2495], fame: 3, minutes: 35, tags: [history], setting: outdoor, price: 0, hours: "06:30-18:00",
      why: "A black slab and a flame for Gandhi", about: "The place of his cremation, in a sunken lawn near the Yamuna.", daylight: true }
  - { name: Rashtrapati Bhavan, aka: ["Viceroy's House"], is: palace, area: "Lutyens' Delhi", at: [28.6143, 77.1994], fame: 3, minutes: 80, tags: [architecture, history], setting: indoor, price: 1, hours: "Tu-Su 09:30-16:00; Jan 21-Jan 29,Aug 15,Oct 2 off", book: required, kids: dull,
      why: "State rooms of a 340-room palace", about: "Built for the viceroy and now the president's home, it is shown on escorted tours.", tip: "Apply online at least a week ahead and bring your passport." }
  - { name: Lodhi Art District, aka: [Lodhi Colony], is: quarter, area: Nizamuddin and Lodhi Road, at: [28.5850, 77.2240], fame: 2, minutes: 55, tags: [art, local-life], setting: outdoor, price: 0, hours: "24/7", daylight: true,
      why: "Murals on civil servants' flats", about: "More than 50 large walls painted between Khanna and Meharchand markets." }
  - { name: National Rail Museum, is: museum, area: Chanakyapuri, at: [28.5855, 77.1800], fame: 2, minutes: 100, tags: [history, science], setting: mixed, price: 1, hours: "Tu-Su 10:00-17:00; Jan 26,Aug 15,Oct 2 off", kids: great,
      why: "Maharajas' saloons and a toy train", about: "Steam engines stand on sidings across eleven acres." }
  - { name: Indira Gandhi Memorial Museum, is: museum, area: "Lutyens' Delhi", at: [28.6000, 77.2060], fame: 2, minutes: 50, tags: [history], setting: mixed, price: 0, hours: "Tu-Su 09:30-16:45; Jan 26,Aug 15,Oct 2 off", kids: dull,
      why: "A prime minister's modest bungalow", about: "Her study is as she left it in 1984, and glass covers the path where her guards killed her." }
  - { name: "Prime Ministers' Museum", aka: [Pradhanmantri Sangrahalaya, Teen Murti Bhavan], is: museum, area: "Lutyens' Delhi", at: [28.6026, 77.1988], fame: 2, minutes: 110, tags: [history], setting: indoor, price: 1, hours: "Tu-Su 10:00-18:00; Jan 26,Aug 15,Oct 2 off",
      why: "Nehru's house and his successors", about: "The first premier's residence adjoins a new hall of screens on India since 1947." }
  - { name: Laxminarayan Temple, aka: [Birla Mandir], is: temple, area: Connaught Place, at: [28.6327, 77.1990], fame: 2, minutes: 40, tags: [religion, architecture], setting: mixed, price: 0, hours: "06:00-13:30,14:30-21:00",
      why: "Red and cream spires of 1939", about: "Gandhi opened it on condition that every caste be let in." }
  - { name: Gurudwara Sis Ganj Sahib, is: temple, area: Old Delhi, at: [28.6559, 77.2325], fame: 2, minutes: 30, tags: [religion, history], setting: indoor, price: 0, hours: "24/7",
      why: "A calm carpet above the bazaar", about: "It marks where the ninth Sikh guru was beheaded in 1675." }
  - { name: Digambar Jain Lal Mandir, aka: [Sri Digambar Jain Lal Mandir], is: temple, area: Old Delhi, at: [28.6558, 77.2362], fame: 2, minutes: 30, tags: [religion, animals], setting: indoor, price: 0, hours: "06:00-11:30,18:00-21:00",
      why: "Gilded shrines and a bird hospital", about: "Delhi's oldest Jain temple nurses injured pigeons and allows no leather inside." }
  - { name: Khan Market, is: shop, area: Nizamuddin and Lodhi Road, at: [28.6003, 77.2270], fame: 2, minutes: 60, tags: [shopping, food], setting: mixed, price: 0, hours: "Mo-Sa 10:30-20:30",
      why: "Bookshops and block prints", about: "A scruffy horseshoe of very expensive shops, with cafés up narrow stairs." }
  - { name: National Science Centre, is: museum, area: "Lutyens' Delhi", at: [28.6132, 77.2453], fame: 1, minutes: 105, tags: [science], setting: indoor, price: 1, hours: "09:30-17:30", kids: great,
      why: "Levers, mirrors and model dinosaurs", about: "Hands-on floors popular with school parties, and open when other museums shut on Monday." }
  - { name: National Zoological Park, aka: [Delhi Zoo], is: zoo, area: "Lutyens' Delhi", at: [28.6065, 77.2420], fame: 1, minutes: 140, tags: [animals, nature], setting: outdoor, price: 1, hours: "Sa-Th 09:00-16:00", kids: great, book: advised,
      why: "White tigers and wild storks", about: "Spacious wooded grounds below the Old Fort, toured on foot or by electric cart." }
  - { name: Central Cottage Industries Emporium, is: shop, area: Connaught Place, at: [28.6255, 77.2197], fame: 1, minutes: 50, tags: [shopping, art], setting: indoor, price: 0, hours: "10:30-18:30", kids: dull,
      why: "Handicrafts without the haggling", about: "The state-run store on Janpath is a good place to learn what things should cost." }
  - { name: ISKCON Temple, aka: [Sri Sri Radha Parthasarathi Mandir], is: temple, area: Kalkaji, at: [28.5562, 77.2536], fame: 1, minutes: 40, tags: [religion, music], setting: indoor, price: 0, hours: "07:30-13:00,16:30-20:30",
      why: "Drums and dancing for Krishna", about: "Three modern towers on the hill next to the Lotus Temple." }
eateries:
  - { name: "Karim's", area: Old Delhi, at: [28.6495, 77.2337], cuisine: [mughlai], price: 1, serves: [breakfast, lunch, dinner], diets: [halal], hours: "09:00-23:30", why: "Mutton korma and kebabs since 1913", tip: "In Ramadan it opens only after sunset." }
  - { name: Al Jawahar, area: Old Delhi, at: [28.6496, 77.2335], cuisine: [mughlai], price: 1, serves: [breakfast, lunch, dinner], diets: [halal], hours: "08:00-23:30", why: "Morning nihari by the mosque gate" }
  - { name: Pandit Gaya Prasad Shiv Charan, aka: [Paranthe Wali Gali], area: Old Delhi, at: [28.6558, 77.2305], cuisine: [north-indian], price: 1, serves: [breakfast, lunch], diets: [vegetarian], hours: "09:30-22:00", why: "Stuffed parathas fried in a wok" }
  - { name: Old Famous Jalebi Wala, area: Old Delhi, at: [28.6560, 77.2338], cuisine: [sweets], price: 1, serves: [snack], diets: [vegetarian], hours: "Mo-Sa 09:00-21:30", why: "Thick hot jalebis at Dariba corner" }
  - { name: Moti Mahal Daryaganj, area: Old Delhi, at: [28.6465, 77.2402], cuisine: [north-indian], price: 2, serves: [lunch, dinner], hours: "12:00-23:30", why: "The first home of butter chicken" }
  - { name: Saravana Bhavan Janpath, area: Connaught Place, at: [28.6270, 77.2194], cuisine: [south-indian], price: 1, serves: [breakfast, lunch, dinner], diets: [vegetarian], hours: "08:00-22:30", kids: great, why: "Paper dosas and filter coffee" }
  - { name: Kwality, area: Connaught Place, at: [28.6305, 77.2170], cuisine: [north-indian], price: 3, serves: [lunch, dinner], diets: [vegetarian], hours: "12:00-23:00", why: "Chole bhature with a tablecloth" }
  - { name: United Coffee House, area: Connaught Place, at: [28.6325, 77.2213], cuisine: [north-indian, european], price: 3, serves: [lunch, dinner], diets: [vegetarian], hours: "11:00-23:00", why: "Keema samosas in a 1940s salon" }
  - { name: "Wenger's", area: Connaught Place, at: [28.6335, 77.2178], cuisine: [bakery], price: 1, serves: [snack], diets: [vegetarian], hours: "11:00-19:30", why: "Patties and rum balls to take away" }
  - { name: Andhra Bhavan Canteen, area: "Lutyens' Delhi", at: [28.6170, 77.2255], cuisine: [south-indian], price: 1, serves: [lunch, dinner], diets: [vegetarian], hours: "12:00-15:00,19:30-22:00", why: "A fiery thali, endlessly refilled" }
  - { name: Gulati, area: "Lutyens' Delhi", at: [28.6080, 77.2298], cuisine: [north-indian], price: 3, serves: [lunch, dinner], diets: [vegetarian], hours: "12:00-24:00", why: "Rich Punjabi curries on Pandara Road" }
  - { name: Café Lota, area: "Lutyens' Delhi", at: [28.6134, 77.2423], cuisine: [indian], price: 2, serves: [lunch, dinner], diets: [vegetarian], hours: "Tu-Su 10:00-20:30", why: "Regional plates at the Crafts Museum" }
  - { name: Khan Chacha, area: Nizamuddin and Lodhi Road, at: [28.6002, 77.2272], cuisine: [kebab], price: 1, serves: [lunch, dinner], hours: "12:00-22:30", why: "Tikka rolled in thin roomali bread" }
  - { name: Indian Accent, area: Nizamuddin and Lodhi Road, at: [28.5919, 77.2382], cuisine: [indian], price: 4, serves: [lunch, dinner], diets: [vegetarian], hours: "12:00-14:30,19:00-22:30", book: required, kids: no, why: "Blue-cheese naan and a tasting menu" }
  - { name: Bukhara, area: Chanakyapuri, at: [28.5973, 77.1737], cuisine: [north-indian, grill], price: 4, serves: [lunch, dinner], diets: [vegetarian], hours: "12:30-14:45,19:00-23:30", book: advised, why: "Leg of lamb and dal, without cutlery" }
  - { name: Naivedyam, area: Hauz Khas, at: [28.5543, 77.1945], cuisine: [south-indian], price: 1, serves: [lunch, dinner], diets: [vegetarian], hours: "11:00-22:30", why: "Udupi cooking under Tanjore paintings" }
  - { name: Sagar Ratna Defence Colony, area: Nizamuddin and Lodhi Road, at: [28.5735, 77.2303], cuisine: [south-indian], price: 1, serves: [breakfast, lunch, dinner], diets: [vegetarian], hours: "08:00-22:30", why: "Idli and vada for local families" }
  - { name: Olive Bar & Kitchen, area: Mehrauli, at: [28.5258, 77.1840], cuisine: [mediterranean], price: 4, serves: [lunch, dinner], diets: [vegetarian], hours: "12:30-15:30,19:30-23:30", book: advised, why: "Pizza under a banyan near the Qutub" }
dayTrips:
  - { name: Agra, at: [27.1750, 78.0300], by: train, minutes: 150, around: taxi,
      how: "Book the Gatimaan Express, which leaves Hazrat Nizamuddin just after eight and returns in the early evening, except on Fridays.", about: "The earlier Mughal capital, 200 kilometres down the Yamuna.",
      sights: [
        { name: Taj Mahal, is: landmark, at: [27.1712, 78.0421], fame: 5, minutes: 150, tags: [architecture, history], setting: outdoor, price: 2, hours: "Sa-Th 06:45-17:30", book: advised,
          why: "Shah Jahan's tomb for his wife", about: "White marble inlaid with flowers of jasper and carnelian, on a terrace above the river.", tip: "Food, tripods and large bags are refused at the gates." },
        { name: Agra Fort, is: castle, at: [27.1767, 78.0222], fame: 4, minutes: 85, tags: [history, architecture], setting: outdoor, price: 1, hours: "07:00-17:30",
          why: "The palace that became his prison", about: "Akbar's red walls enclose marble apartments that look downstream to the Taj." },
        { name: Itimad-ud-Daulah, aka: [Baby Taj], is: landmark, at: [27.1929, 78.0310], fame: 3, minutes: 40, tags: [architecture, art], setting: outdoor, price: 1, hours: "07:00-17:30",
          why: "A small tomb covered in inlay", about: "Nur Jahan built it for her father in the 1620s." } ],
      eateries: [ { name: Pinch of Spice, at: [27.1590, 78.0440], cuisine: [north-indian], price: 2, serves: [lunch, dinner], diets: [vegetarian], hours: "12:00-23:00", why: "Generous curries on Fatehabad Road" } ] }
  - { name: Mathura and Vrindavan, at: [27.5400, 77.6800], by: car, minutes: 170, around: taxi,
      how: "Hire a car and driver for the Yamuna Expressway, then use electric rickshaws in the lanes.", about: "Twin pilgrim towns of Krishna's birth and boyhood, dangerously crowded at Holi and Janmashtami.",
      sights: [
        { name: Krishna Janmasthan, aka: [Krishna Janmasthan Temple Complex], is: temple, at: [27.5047, 77.6697], fame: 3, minutes: 70, tags: [religion, history], setting: mixed, price: 0, hours: "06:00-12:00,16:00-20:30",
          why: "The cell revered as his birthplace", about: "A heavily guarded shrine beside a Mughal mosque, where no phones are allowed." },
        { name: Vishram Ghat, is: landmark, at: [27.5045, 77.6868], fame: 3, minutes: 55, tags: [religion, local-life], setting: outdoor, price: 0, hours: "24/7", daylight: true,
          why: "Painted boats at the bathing steps", about: "Pilgrims begin and end their circuit of Mathura on this stretch of river.", tip: "Monkeys here snatch spectacles and phones." },
        { name: Prem Mandir, is: temple, at: [27.5720, 77.6720], fame: 2, minutes: 55, tags: [religion, architecture], setting: mixed, price: 0, hours: "08:30-12:00,16:30-20:30",
          why: "White marble and life-size tableaux", about: "A temple of 2012 whose gardens act out scenes from Krishna's youth." } ] }
  - { name: Sultanpur and Farrukhnagar, at: [28.4600, 76.8700], by: car, minutes: 90, around: car,
      how: "Keep a cab for the day and set off early; the birds are best from November to February.", about: "A wetland and a small nawab's town in the Haryana fields beyond Gurugram.",
      sights: [
        { name: Sultanpur National Park, is: nature, at: [28.4680, 76.8920], fame: 2, minutes: 150, tags: [animals, nature], setting: outdoor, price: 1, hours: "Oct 15-Mar We-Mo 07:00-16:30", best: morning,
          why: "Painted storks and wintering ducks", about: "A path with watchtowers circles a shallow lake grazed by nilgai.", tip: "Bring binoculars, and your passport for the ticket desk." },
        { name: Ghaus Ali Shah Baoli, is: ruins, at: [28.4490, 76.8205], fame: 1, minutes: 30, tags: [history, architecture], setting: outdoor, price: 0, hours: "09:00-17:00",
          why: "An eight-sided stepwell", about: "An arcaded 18th-century tank by one of Farrukhnagar's town gates." } ] }
