// Model-written. Each line is a label, other phrases that ask for it, and the guides that have it.

export const FOOD_AND_DRINK = `
pizza, neapolitan: naples rome
pasta, carbonara, ragu, bolognese, tortellini, parmesan, nonna: bologna rome florence bari naples
aperitivo, aperol, spritz, negroni, dolce vita: rome florence milan venice amalfi-coast lake-como
lemon groves, lemon, lemon grove, limoncello: amalfi-coast cinque-terre naples
truffles, truffle, barolo: turin siena bologna
tapas, jamon, sangria, sherry, siesta: seville granada madrid san-sebastian malaga cordoba
pintxos, pintxo, basque: san-sebastian bilbao
paella: valencia
custard tarts, custard tart, pastel de nata, pasteis de nata: lisbon porto coimbra
port wine, douro: porto
croissants, croissant, baguette, patisserie, macaron, bistro, beret: paris lyon bordeaux
fondue, raclette, cowbell, yodel, yodelling: zermatt interlaken lucerne annecy chamonix
chocolate: brussels bruges zurich turin oaxaca
waffles, waffle, moules, trappist: brussels bruges ghent antwerp
tavernas, taverna, ouzo, feta, souvlaki, gyros, mamma mia: chania corfu rhodes santorini athens
beer halls, beer hall, oktoberfest, lederhosen, bratwurst, pretzel, stein: munich nuremberg salzburg prague
coffee houses, sachertorte, strudel, schnitzel: vienna budapest salzburg
Irish pubs, irish pub, guinness, craic, trad music: dublin galway cork
whisky, scotch, single malt, peat, dram: inverness edinburgh glasgow
rum, rum punch, daiquiri: barbados havana montego-bay san-juan saint-lucia
tequila and mezcal, tequila, mezcal, mariachi, margarita: oaxaca guadalajara mexico-city puerto-vallarta
tacos, taco, al pastor, mole, tortilla: mexico-city oaxaca guadalajara merida
ceviche, pisco: lima arequipa
steak, asado, malbec, gaucho, empanada: buenos-aires mendoza montevideo
barbecue, bbq, brisket, ribs, soul food, fried chicken: austin memphis nashville charleston houston
Creole cooking, gumbo, cajun, beignet, jambalaya, bayou: new-orleans
sushi and ramen, sushi, ramen, izakaya, wagyu: tokyo osaka kyoto fukuoka sapporo
matcha: kyoto tokyo kanazawa
Korean food, kimchi, korean bbq, soju, bibimbap: seoul busan
dim sum, yum cha: hong-kong guangzhou macau
hotpot, hot pot, sichuan, szechuan: chengdu
bubble tea, boba: taipei kaohsiung
pho, banh mi, egg coffee: hanoi ho-chi-minh-city hoi-an
Thai cooking, pad thai, sticky rice, tom yum, green curry: bangkok chiang-mai phuket
hawker food, hawker, laksa, durian: singapore penang kuala-lumpur
curry, thali, biryani, dosa, chai, masala: delhi mumbai jaipur kochi chennai kolkata
Turkish cooking, baklava, meze, mezze, kebab, turkish delight: istanbul izmir antalya
hummus and falafel, hummus, falafel, shawarma: amman tel-aviv beirut jerusalem
tagines, tagine, couscous, riad, kasbah, medina: marrakesh fes essaouira
jollof, suya, fufu: accra lagos dakar
injera, coffee ceremony: addis-ababa
coffee farms, coffee farm, coffee plantation, coffee grows, coffee is grown: medellin antigua-guatemala san-jose chiang-rai
lobster, lobster roll, chowder: boston halifax
maple syrup, poutine: montreal quebec-city
cheese: paris lyon annecy amsterdam bologna
khachapuri, khinkali, qvevri, orange wine: tbilisi
pierogi, vodka: krakow warsaw gdansk
champagne houses, champagne house, champagne cellar: paris
sake, sake brewery: kyoto kanazawa hiroshima
cider, cider house: san-sebastian bath bilbao nantes
bourbon: nashville memphis
gin, gin distillery: london edinburgh amsterdam
cocktail bars, speakeasy, mixology, mixologist: new-york london singapore mexico-city barcelona tokyo new-orleans
oysters, oyster: galway bordeaux hobart halifax charleston boston new-orleans
dumplings, dumpling, bao, xiaolongbao: shanghai taipei hong-kong xian beijing
fiery food, spicy food, spiciest, spicy, chilli, chili: chengdu bangkok mexico-city chennai delhi colombo
fish and chips, british seaside: brighton york cardiff
foraging, forage, mushroom picking: copenhagen helsinki turin tallinn
afternoon tea, cream tea, scone, stately home, downton, bridgerton: bath london york oxford
`;
